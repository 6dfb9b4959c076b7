import { useFormatter } from '../../context/FormatterContext.jsx';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { formatCount } from '../../utils/formatCount.js';
import AppText from '../ui/AppText.jsx';
import Figure from '../ui/Figure.jsx';
import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';

function describeNextStep({ distanceM, goalM, isGoalMet }, streakWeekCount, distance) {
    if (goalM === null) {
        return 'A streak needs a weekly goal';
    }
    if (isGoalMet) {
        return 'This week’s goal is met';
    }
    // Rounded up, so that running the stated distance is always enough.
    const remainingM = distance.toSi(Math.ceil(distance.fromSi(goalM - Math.round(distanceM)) * 10) / 10);
    return `${distance.formatWithUnit(remainingM, 1)} more ${streakWeekCount > 0 ? 'keeps it going' : 'starts one'}`;
}

/** The streaks and the goal that they depend on. With `onEditGoal`, the goal's row opens the editor. */
export default function StreakCard({ progress: { weeks, streakWeekCount, longestStreakWeekCount }, onEditGoal }) {
    const { distance } = useFormatter();
    const currentWeek = weeks.at(-1);
    const hasGoal = currentWeek.goalM !== null;
    const isStacked = useIsNarrowLayout();
    const longestStreak = longestStreakWeekCount > 0 && (
        <Figure
            value={String(longestStreakWeekCount)}
            unit={longestStreakWeekCount === 1 ? 'week' : 'weeks'}
            label="Longest"
            align={isStacked ? 'flex-start' : 'flex-end'}
        />
    );

    return (
        <RowCard>
            <ListRow
                icon="flame"
                tone={streakWeekCount > 0 ? 'warning' : 'neutral'}
                title={streakWeekCount > 0 ? `${formatCount(streakWeekCount, 'week')} in a row` : 'No current streak'}
                subtitle={describeNextStep(currentWeek, streakWeekCount, distance)}
                trailing={!isStacked && longestStreak}
            >
                {isStacked && longestStreak}
            </ListRow>
            <ListRow
                icon="flag"
                title="Weekly goal"
                subtitle={hasGoal ? distance.formatWithUnit(currentWeek.goalM, 0, 2) : 'Not set'}
                onPress={onEditGoal}
                trailing={
                    onEditGoal && (
                        <AppText variant="label" color="link">
                            {hasGoal ? 'Edit' : 'Set'}
                        </AppText>
                    )
                }
            />
        </RowCard>
    );
}
