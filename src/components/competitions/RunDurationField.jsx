import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { formatRunDuration } from '../../domain/competition/competitionText.js';
import NumberField from '../form/NumberField.jsx';
import ChipGroup from '../ui/ChipGroup.jsx';

const PRESET_OPTIONS = [30, 60, 120, 300].map((runSec) => ({
    value: String(runSec),
    label: formatRunDuration(runSec),
}));

/** The length of a run as typed seconds, with the usual lengths one tap away. */
export default function RunDurationField({ control, name }) {
    const { field } = useController({ control, name });

    return (
        <View style={styles.field}>
            <NumberField
                control={control}
                name={name}
                label="Time per run"
                icon="stopwatch-outline"
                suffix="seconds"
                isInteger
            />
            <ChipGroup
                label="Usual run times"
                options={PRESET_OPTIONS}
                value={field.value}
                onChange={field.onChange}
                isScrollable
            />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: SPACING.sm },
});
