import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { describeSharingError } from '../../domain/sharing/sharingErrors.js';
import { useAction } from '../../hooks/useAction.js';
import { useSendInvitation } from '../../hooks/useSendInvitation.js';
import Banner from '../ui/Banner.jsx';
import MemberRow from './MemberRow.jsx';

export default function SentInvitationRow({ invitation, onPress }) {
    const sendInvitation = useSendInvitation(invitation.dogId);
    const [resendInvitation] = useAction(
        () => sendInvitation(invitation.invitedEmail, invitation),
        describeSharingError,
    );

    return (
        <View>
            <MemberRow member={invitation} onPress={onPress} />
            {invitation.mailStatus === 'failed' && (
                <View style={styles.failure}>
                    <Banner
                        message="The email couldn’t be sent. They can still accept under Dogs in the app."
                        actionLabel="Resend"
                        onAction={resendInvitation}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    failure: { marginBottom: SPACING.md },
});
