import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext.jsx';
import { getWorkoutOutline } from '../../domain/workout/steps.js';

const RELATIVE_HEIGHT_BY_GAIT = { rest: 0.15, walk: 0.42, trot: 0.7, run: 1 };
const MAX_SPACED_SEGMENT_COUNT = 30;

/** Draws a workout as one bar per step: its width is the time and its height the gait. Text beside it describes it. */
export default function WorkoutOutline({ blocks, height = 24, style }) {
    const { tones } = useTheme();
    const segments = getWorkoutOutline(blocks);

    return (
        <View aria-hidden style={[styles.row, segments.length <= MAX_SPACED_SEGMENT_COUNT && styles.spaced, style]}>
            {segments.map(({ gait, estimatedSec }, index) => (
                <View
                    key={index}
                    style={[
                        styles.bar,
                        {
                            flex: estimatedSec,
                            height: height * RELATIVE_HEIGHT_BY_GAIT[gait],
                            backgroundColor: tones[gait].color,
                        },
                    ]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end' },
    spaced: { gap: 2 },
    bar: { borderRadius: 3 },
});
