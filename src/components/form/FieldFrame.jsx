import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import AppText from '../ui/AppText.jsx';
import Icon from '../ui/Icon.jsx';

/** A control with its label above, and its `error`, or else its `hint`, below. */
export default function FieldFrame({ label, hint, error, style, children }) {
    return (
        <View style={[styles.field, style]}>
            {Boolean(label) && <AppText variant="label">{label}</AppText>}
            {children}
            {error ? (
                <View style={styles.error}>
                    <Icon name="alert-circle" size={18} color="danger" />
                    <AppText
                        variant="secondary"
                        color="danger"
                        role="alert"
                        aria-live="polite"
                        style={styles.errorText}
                    >
                        {error}
                    </AppText>
                </View>
            ) : (
                Boolean(hint) && <AppText variant="caption">{hint}</AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: SPACING.xs + 2 },
    error: { flexDirection: 'row', gap: SPACING.xs + 2 },
    errorText: { flex: 1, fontSize: 13, lineHeight: 18 },
});
