import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { compareWorkout } from '../../domain/workout/compareWorkout.js';
import { formatClock, MISSING_VALUE } from '../../utils/formatDuration.js';
import Card from '../ui/Card.jsx';
import Figure from '../ui/Figure.jsx';
import RowList from '../ui/RowList.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';
import WorkoutResultRow from './WorkoutResultRow.jsx';

/** Planned against done, for a session that followed a workout. */
export default function WorkoutResultCard({ session, samples }) {
    const formatter = useFormatter();
    const comparison = useMemo(
        () => (session.workout && samples ? compareWorkout(session, samples) : null),
        [session, samples],
    );
    if (!comparison) {
        return null;
    }

    const { name, speedCeilingMs } = session.workout;
    const { rows, stepCount, completedCount, inGaitFraction, overCeilingSec } = comparison;
    return (
        <Card style={styles.card}>
            <SectionHeader title={name} subtitle="Planned against done" />
            <View style={styles.figures}>
                <Figure value={String(completedCount)} unit={`of ${stepCount}`} label="Steps done" />
                <Figure
                    value={inGaitFraction === null ? MISSING_VALUE : `${Math.round(inGaitFraction * 100)}%`}
                    label="In the planned gait"
                />
                {speedCeilingMs !== null && (
                    <Figure
                        value={formatClock(overCeilingSec)}
                        label={`Over ${formatter.speed.formatWithUnit(speedCeilingMs, 0, 1)}`}
                    />
                )}
            </View>
            <RowList>
                {rows.map((row, index) => (
                    <WorkoutResultRow key={index} row={row} />
                ))}
            </RowList>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.sm, paddingBottom: SPACING.xs },
    figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxl, rowGap: SPACING.sm },
});
