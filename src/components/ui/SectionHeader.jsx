import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import AppText from './AppText.jsx';
import TextButton from './TextButton.jsx';

/** The title of a section or a card, with a link (`actionLabel`, `onAction`) or a `trailing` element at its right. */
export default function SectionHeader({ title, subtitle, actionLabel, onAction, trailing }) {
    return (
        <View style={styles.header}>
            <View style={styles.text}>
                <AppText variant="heading" role="heading">
                    {title}
                </AppText>
                {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
            </View>
            {actionLabel ? <TextButton label={actionLabel} onPress={onAction} style={styles.action} /> : trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        minHeight: 28,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        columnGap: SPACING.md,
    },
    // With flexShrink, Yoga would give this only flexible child a basis of 0, and the row would never wrap.
    text: { flexGrow: 1, maxWidth: '100%' },
    action: { marginVertical: -SPACING.sm },
});
