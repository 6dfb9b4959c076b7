import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.jsx';
import { useObservable } from '../../hooks/useObservable.js';
import AppText from '../ui/AppText.jsx';
import Avatar from '../ui/Avatar.jsx';
import Badge from '../ui/Badge.jsx';
import Banner from '../ui/Banner.jsx';
import Card from '../ui/Card.jsx';
import EmailVerification from './EmailVerification.jsx';

export default function AccountCard() {
    const { status, user } = useObservable(useServices().auth);

    return (
        <Card isFeature>
            <View style={styles.identity}>
                <Avatar name={user.email} size={52} />
                <View style={styles.text}>
                    <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3} style={styles.email}>
                        {user.email}
                    </AppText>
                    {user.isEmailVerified ? (
                        <Badge icon="checkmark-circle" tone="success" label="Email verified" />
                    ) : (
                        <Badge icon="mail-unread" tone="warning" label="Email not verified" />
                    )}
                </View>
            </View>
            {status === 'expired' ? (
                <Banner
                    icon="time"
                    title="Your sign-in has expired"
                    message="Finish your live sessions, then sign in again. Nothing is lost."
                />
            ) : (
                !user.isEmailVerified && (
                    <EmailVerification message="Open the link we emailed you. Sharing a dog needs a verified address." />
                )
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
    email: { alignSelf: 'stretch' },
    text: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
});
