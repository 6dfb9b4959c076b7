import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.jsx';
import ListRow from './ListRow.jsx';

/** A `ListRow` whose whole area toggles a switch. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
    const { colors, tones } = useTheme();

    return (
        <ListRow
            role="switch"
            aria-checked={value}
            onPress={() => onChange(!value)}
            trailing={
                <View style={styles.switch} aria-hidden>
                    <Switch
                        value={value}
                        trackColor={{ false: tones.neutral.color, true: colors.button }}
                        thumbColor={colors.onButton}
                        activeThumbColor={colors.onButton}
                    />
                </View>
            }
            {...rowProps}
        />
    );
}

const styles = StyleSheet.create({
    switch: { pointerEvents: 'none' },
});
