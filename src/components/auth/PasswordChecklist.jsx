import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { PASSWORD_RULES } from '../../domain/account/credentials.js';
import AppText from '../ui/AppText.jsx';
import Icon from '../ui/Icon.jsx';

export default function PasswordChecklist({ control }) {
    const password = useWatch({ control, name: 'password' });

    return (
        <View style={styles.list}>
            {PASSWORD_RULES.map(({ label, isMet }) => {
                const tone = isMet(password) ? 'success' : 'neutral';
                return (
                    <View
                        key={label}
                        accessible
                        aria-label={`${label}: ${isMet(password) ? 'met' : 'not met'}`}
                        style={styles.rule}
                    >
                        <Icon name={isMet(password) ? 'checkmark-circle' : 'ellipse-outline'} size={16} tone={tone} />
                        <AppText variant="caption" tone={tone} style={styles.label}>
                            {label}
                        </AppText>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
    rule: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 1 },
    label: { fontSize: 13 },
});
