import { useNavigation } from '@react-navigation/native';

import { invitationSchema } from '../../../functions/shared/schemas/sharing.js';
import { useServices } from '../../context/ServicesContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { describeSharingError } from '../../domain/sharing/sharingErrors.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useEditorForm } from '../../hooks/useEditorForm.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useSendInvitation } from '../../hooks/useSendInvitation.js';
import EmailField from '../form/EmailField.jsx';
import Button from '../ui/Button.jsx';
import Card from '../ui/Card.jsx';
import Screen from '../ui/Screen.jsx';
import ConnectionBanner from './ConnectionBanner.jsx';
import MemberCard from './MemberCard.jsx';
import ShareTermsFields from './ShareTermsFields.jsx';

const NEW_INVITATION = { invitedEmail: '', role: 'viewer', expiresOn: null, hideBefore: null };

/** Sends a new invitation, or changes, resends or withdraws the pending `invitation`. */
export default function InvitationForm({ dog, invitation }) {
    const navigation = useNavigation();
    const { sharing } = useServices();
    const { showToast } = useToast();
    const isOnline = useIsOnline();
    const sendInvitation = useSendInvitation(dog.id);
    const { invitedEmail, role, expiresOn, hideBefore } = invitation ?? NEW_INVITATION;

    const { control, submit, isSaving, allowLeave } = useEditorForm({
        schema: invitationSchema,
        defaultValues: { email: invitedEmail, role, expiresOn, hideBefore },
        onSave: ({ email, ...terms }) => sendInvitation(email, terms),
        getErrorMessage: describeSharingError,
    });

    const [withdrawInvitation, isWithdrawing] = useConfirmedAction(
        {
            icon: 'mail-outline',
            tone: 'danger',
            title: 'Withdraw this invitation?',
            message: `${invitedEmail} will no longer be able to accept it.`,
            confirmLabel: 'Withdraw',
        },
        async () => {
            await sharing.deleteInvitation(invitation.id);
            showToast({ message: 'Invitation withdrawn.', tone: 'success' });
            allowLeave();
            navigation.goBack();
        },
        describeSharingError,
    );

    return (
        <Screen
            title={invitation ? 'Invitation' : 'Invite someone'}
            subtitle={dog.name}
            footer={
                <Button
                    label={invitation ? 'Save and resend' : 'Send invitation'}
                    icon="paper-plane-outline"
                    isBusy={isSaving}
                    isDisabled={!isOnline}
                    onPress={submit}
                />
            }
        >
            <ConnectionBanner action="Inviting" />
            {invitation ? (
                <MemberCard email={invitedEmail} status="Hasn’t accepted yet" />
            ) : (
                <Card>
                    <EmailField
                        control={control}
                        name="email"
                        label="Their email"
                        placeholder="name@example.com"
                        hint="They don’t need a Trotwell account yet."
                        autoComplete="off"
                        returnKeyType="done"
                    />
                </Card>
            )}
            <ShareTermsFields control={control} />
            {invitation && (
                <Button
                    label="Withdraw invitation"
                    icon="close-circle-outline"
                    variant="dangerOutline"
                    isBusy={isWithdrawing}
                    isDisabled={!isOnline}
                    onPress={withdrawInvitation}
                />
            )}
        </Screen>
    );
}
