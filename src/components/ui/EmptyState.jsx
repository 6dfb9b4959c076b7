import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import AppText from './AppText.jsx';
import Button from './Button.jsx';
import IconTile from './IconTile.jsx';

/** `children` go under the button. */
export default function EmptyState({
    icon,
    tone,
    title,
    message,
    actionLabel,
    actionIcon,
    actionVariant,
    onAction,
    children,
}) {
    return (
        <View style={styles.container}>
            <View style={styles.text}>
                <IconTile icon={icon} tone={tone} size={80} isRound />
                <AppText variant="title" role="heading" align="center" style={styles.title}>
                    {title}
                </AppText>
                <AppText variant="secondary" align="center">
                    {message}
                </AppText>
            </View>
            {Boolean(actionLabel) && (
                <Button label={actionLabel} icon={actionIcon} variant={actionVariant} onPress={onAction} />
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
    text: { alignItems: 'center', gap: SPACING.xs + 2, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
    title: { marginTop: SPACING.xs + 2 },
});
