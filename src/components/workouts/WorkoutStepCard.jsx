import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { isOverCeiling } from '../../domain/workout/createCeilingMonitor.js';
import { describeStep, STEP_GAIT_LABELS } from '../../domain/workout/describeWorkout.js';
import { useWorkoutProgress } from '../../hooks/useWorkoutProgress.js';
import { formatClock } from '../../utils/formatDuration.js';
import AppText from '../ui/AppText.jsx';
import Badge from '../ui/Badge.jsx';
import Card from '../ui/Card.jsx';
import Figure from '../ui/Figure.jsx';
import IconTile from '../ui/IconTile.jsx';
import ProgressTrack from '../ui/ProgressTrack.jsx';
import StepIcon from './StepIcon.jsx';

/** The current step of a live recording's workout, what is left of it, and what comes next. */
export default function WorkoutStepCard({ recordingId }) {
    const formatter = useFormatter();
    const { recording, progress } = useWorkoutProgress(recordingId);
    if (!progress) {
        return null;
    }

    const { speedCeilingMs } = recording.workout;
    return (
        <Card style={styles.card}>
            {progress.step ? <CurrentStep progress={progress} /> : <Completion />}
            {isOverCeiling(recording.speedMs, speedCeilingMs) && (
                <Badge
                    icon="warning"
                    tone="danger"
                    label={`Over the ${formatter.speed.formatWithUnit(speedCeilingMs, 0, 1)} ceiling`}
                    style={styles.badge}
                />
            )}
        </Card>
    );
}

function CurrentStep({ progress }) {
    const formatter = useFormatter();
    const { step, nextStep, stepIndex, stepCount, remaining, doneFraction } = progress;
    const isTimed = step.durationSec !== null;
    const repeatText = step.repeatCount > 1 ? ` · round ${step.repeatNumber} of ${step.repeatCount}` : '';

    return (
        <>
            <View style={styles.wrappingRow}>
                <View style={styles.row}>
                    <StepIcon gait={step.gait} />
                    <AppText variant="title" tone={step.gait} aria-live="polite">
                        {STEP_GAIT_LABELS[step.gait]}
                    </AppText>
                </View>
                <Figure
                    size="medium"
                    value={isTimed ? formatClock(Math.ceil(remaining)) : formatter.shortDistance.format(remaining)}
                    unit={isTimed ? 'left' : `${formatter.shortDistance.symbol} left`}
                />
            </View>
            <ProgressTrack fraction={doneFraction} tone={step.gait} />
            <View style={styles.wrappingRow}>
                <AppText variant="label">
                    {nextStep ? `Next: ${describeStep(nextStep, formatter)}` : 'Last step'}
                </AppText>
                <AppText variant="caption">{`Step ${stepIndex + 1} of ${stepCount}${repeatText}`}</AppText>
            </View>
        </>
    );
}

function Completion() {
    return (
        <View style={styles.row}>
            <IconTile icon="checkmark-done" tone="success" />
            <View style={styles.text}>
                <AppText variant="heading" aria-live="polite">
                    Workout complete
                </AppText>
                <AppText variant="caption">Recording continues until you finish.</AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.sm, paddingVertical: SPACING.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    wrappingRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACING.md,
    },
    text: { flex: 1 },
    badge: { alignSelf: 'flex-start' },
});
