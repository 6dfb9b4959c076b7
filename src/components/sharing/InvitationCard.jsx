import { StyleSheet, View } from 'react-native';

import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../../../functions/shared/roles.js';
import { SPACING } from '../../constants/theme.js';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { describeShareTerms } from '../../domain/sharing/describeShareTerms.js';
import { describeInvitationError } from '../../domain/sharing/sharingErrors.js';
import { useAction } from '../../hooks/useAction.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import AppText from '../ui/AppText.jsx';
import Avatar from '../ui/Avatar.jsx';
import Button from '../ui/Button.jsx';
import ButtonRow from '../ui/ButtonRow.jsx';
import Card from '../ui/Card.jsx';

/** An invitation that the user has received. */
export default function InvitationCard({ invitation }) {
    const { clock } = useAdapters();
    const { sharing } = useServices();
    const formatter = useFormatter();
    const { showToast } = useToast();
    const { id, dogName, ownerEmail, role } = invitation;

    const [acceptInvitation, isAccepting] = useAction(async () => {
        await sharing.acceptInvitation(id);
        showToast({ message: `${dogName} is now in your dogs.`, tone: 'success' });
    }, describeInvitationError);

    const [declineInvitation, isDeclining] = useConfirmedAction(
        {
            icon: 'mail-outline',
            tone: 'danger',
            title: 'Decline this invitation?',
            message: `To see ${dogName} later, you’ll need a new one from the owner.`,
            confirmLabel: 'Decline',
        },
        async () => {
            await sharing.deleteInvitation(id);
        },
        describeInvitationError,
    );

    return (
        <Card isFeature>
            <View style={styles.header}>
                <Avatar name={dogName} size={52} />
                <View style={styles.title}>
                    <AppText variant="captionStrong" tone="primary">
                        Invitation
                    </AppText>
                    <AppText variant="heading" role="heading">
                        {dogName}
                    </AppText>
                    <AppText variant="secondary">From {ownerEmail}</AppText>
                </View>
            </View>
            <View style={styles.terms}>
                <AppText variant="secondary" color="text">
                    <AppText variant="label">{ROLE_LABELS[role]}.</AppText> {ROLE_DESCRIPTIONS[role]}
                </AppText>
                <AppText variant="secondary">{describeShareTerms(invitation, formatter, clock.now())}</AppText>
            </View>
            <ButtonRow>
                <Button
                    label="Decline"
                    accessibilityLabel={`Decline invitation to ${dogName}`}
                    variant="secondary"
                    isBusy={isDeclining}
                    onPress={declineInvitation}
                />
                <Button
                    label="Accept"
                    accessibilityLabel={`Accept invitation to ${dogName}`}
                    isBusy={isAccepting}
                    onPress={acceptInvitation}
                />
            </ButtonRow>
        </Card>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    title: { flex: 1 },
    terms: { gap: SPACING.xs },
});
