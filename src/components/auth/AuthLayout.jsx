import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import AppText from '../ui/AppText.jsx';
import Card from '../ui/Card.jsx';
import Icon from '../ui/Icon.jsx';
import ProgressRing from '../ui/ProgressRing.jsx';
import Screen from '../ui/Screen.jsx';
import TextButton from '../ui/TextButton.jsx';

const LOGO_ARC_FRACTION = 0.72;

/** The logo, a card that holds the form, and a link to another sign-in screen. */
export default function AuthLayout({ title, prompt, linkLabel, onLinkPress, children }) {
    return (
        <Screen hasHeader={false} hasBackdrop>
            <View style={styles.brand}>
                <ProgressRing progress={LOGO_ARC_FRACTION} size={84} strokeWidth={8}>
                    <Icon name="paw" size={38} />
                </ProgressRing>
                <AppText variant="display" style={styles.name}>
                    Trotwell
                </AppText>
                <AppText variant="secondary" align="center">
                    Every treadmill run, measured.
                </AppText>
            </View>
            <Card isFeature style={styles.card}>
                <AppText variant="title" role="heading">
                    {title}
                </AppText>
                {children}
            </Card>
            <View style={styles.link}>
                <AppText variant="secondary">{prompt}</AppText>
                <TextButton label={linkLabel} onPress={onLinkPress} />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    brand: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xl, paddingBottom: SPACING.md },
    name: { fontSize: 30, lineHeight: 38 },
    card: { gap: SPACING.md + 2 },
    link: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        columnGap: SPACING.xs + 2,
    },
});
