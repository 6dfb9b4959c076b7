import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import Touchable from './Touchable.jsx';

/** With `onPress`, the card is a button and needs a `label`. */
export default function Card({ isFeature = false, label, onPress, style, ...viewProps }) {
    const styles = useThemedStyles(createStyles);
    const cardStyle = [styles.card, isFeature && styles.feature, style];

    if (onPress) {
        return <Touchable label={label} onPress={onPress} style={cardStyle} {...viewProps} />;
    }
    return <View style={cardStyle} {...viewProps} />;
}

const createStyles = ({ colors, shadows }) =>
    StyleSheet.create({
        card: {
            gap: SPACING.md,
            padding: SPACING.lg,
            borderRadius: RADIUS.card,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.card,
            boxShadow: shadows.card,
        },
        feature: { padding: SPACING.xl, borderRadius: RADIUS.feature, borderColor: colors.featureBorder },
    });
