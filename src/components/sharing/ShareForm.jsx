import { useNavigation } from '@react-navigation/native';

import { hasExpired } from '../../../functions/shared/roles.js';
import { shareTermsSchema } from '../../../functions/shared/schemas/sharing.js';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { describeSharingError } from '../../domain/sharing/sharingErrors.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useEditorForm } from '../../hooks/useEditorForm.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import Button from '../ui/Button.jsx';
import Screen from '../ui/Screen.jsx';
import ConnectionBanner from './ConnectionBanner.jsx';
import MemberCard from './MemberCard.jsx';
import ShareTermsFields from './ShareTermsFields.jsx';

/** Changes or revokes a member's share. */
export default function ShareForm({ dog, share }) {
    const navigation = useNavigation();
    const { clock } = useAdapters();
    const { sharing } = useServices();
    const { showToast } = useToast();
    const isOnline = useIsOnline();
    const { userId, invitedEmail, role, expiresOn, hideBefore } = share;

    const { control, submit, isSaving, allowLeave } = useEditorForm({
        schema: shareTermsSchema,
        defaultValues: { role, expiresOn, hideBefore },
        onSave: (terms) => sharing.updateShare(dog.id, userId, terms),
        getErrorMessage: describeSharingError,
    });

    const [revokeShare, isRevoking] = useConfirmedAction(
        {
            icon: 'person-remove-outline',
            tone: 'danger',
            title: 'Revoke access?',
            message: `${invitedEmail} will no longer see ${dog.name}, but anything they recorded stays.`,
            confirmLabel: 'Revoke',
        },
        async () => {
            await sharing.revokeShare(dog.id, userId);
            showToast({ message: 'Access revoked.', tone: 'success' });
            allowLeave();
            navigation.goBack();
        },
        describeSharingError,
    );

    return (
        <Screen
            title="Change access"
            subtitle={dog.name}
            footer={<Button label="Save changes" isBusy={isSaving} isDisabled={!isOnline} onPress={submit} />}
        >
            <ConnectionBanner action="Changing access" />
            <MemberCard
                email={invitedEmail}
                status={
                    hasExpired(share, clock.now()) ? 'Access has ended. Choose a later day to renew it.' : 'Has access'
                }
            />
            <ShareTermsFields control={control} />
            <Button
                label="Revoke access"
                icon="person-remove-outline"
                variant="dangerOutline"
                isBusy={isRevoking}
                isDisabled={!isOnline}
                onPress={revokeShare}
            />
        </Screen>
    );
}
