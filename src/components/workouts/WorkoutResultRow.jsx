import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { describeStep } from '../../domain/workout/describeWorkout.js';
import { formatClock } from '../../utils/formatDuration.js';
import AppText from '../ui/AppText.jsx';
import ProgressTrack from '../ui/ProgressTrack.jsx';

const GAIT_PARTICIPLES = { walk: 'walking', trot: 'trotting', run: 'running', rest: 'still' };

function describePace({ step, doneSec, doneM, inGaitSec }, formatter) {
    if (doneSec === 0) {
        return 'Not done';
    }
    const gaitText = `${Math.round((100 * inGaitSec) / doneSec)}% ${GAIT_PARTICIPLES[step.gait]}`;
    return step.gait === 'rest' ? gaitText : `${gaitText} · avg ${formatter.speed.formatWithUnit(doneM / doneSec)}`;
}

/** One row of `compareWorkout`. */
export default function WorkoutResultRow({ row }) {
    const formatter = useFormatter();
    const { step, repeatCount } = row;
    const isTimed = step.durationSec !== null;
    const plannedAmount = repeatCount * (step.durationSec ?? step.distanceM);
    const doneAmount = isTimed ? row.doneSec : row.doneM;
    const amountText = isTimed
        ? `${formatClock(Math.round(doneAmount))} of ${formatClock(plannedAmount)}`
        : `${formatter.shortDistance.format(doneAmount)} of ${formatter.shortDistance.formatWithUnit(plannedAmount)}`;

    return (
        <View accessible style={styles.row}>
            <View style={styles.titles}>
                <AppText variant="label">{`${repeatCount > 1 ? `${repeatCount} × ` : ''}${describeStep(step, formatter)}`}</AppText>
                <AppText variant="secondary">{amountText}</AppText>
            </View>
            <ProgressTrack fraction={doneAmount / plannedAmount} tone={step.gait} />
            <AppText variant="caption">{describePace(row, formatter)}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { gap: SPACING.xs, paddingVertical: SPACING.md },
    titles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
});
