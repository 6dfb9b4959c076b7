import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../../functions/shared/limits.js';
import AppText from '../ui/AppText.jsx';
import IconButton from '../ui/IconButton.jsx';

export default function RepeatStepper({ blockName, repeatCount, onChange }) {
    return (
        <View style={styles.row}>
            <IconButton
                icon="remove-circle-outline"
                label={`Repeat ${blockName} less`}
                color="link"
                isDisabled={repeatCount <= LIMITS.repeatCount.min}
                onPress={() => onChange(repeatCount - 1)}
            />
            <AppText variant="label" align="center" maxFontSizeMultiplier={1.4} aria-live="polite" style={styles.count}>
                {repeatCount === 1 ? 'Once' : `${repeatCount} times`}
            </AppText>
            <IconButton
                icon="add-circle-outline"
                label={`Repeat ${blockName} more`}
                color="link"
                isDisabled={repeatCount >= LIMITS.repeatCount.max}
                onPress={() => onChange(repeatCount + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    count: { minWidth: 56 },
});
