import { useFormatter } from '../../context/FormatterContext.jsx';
import { MISSING_VALUE } from '../../utils/formatDuration.js';
import Figure from '../ui/Figure.jsx';

/** A weekly total against its goal: "7.4 of 10 km". Until `isLoaded`, the distance is a dash. */
export default function WeekDistance({ week, isLoaded, size }) {
    const { distance } = useFormatter();
    const { distanceM, goalM, isGoalMet } = week;
    // At one decimal, 9.96 of 10 km would read as a goal that is met.
    const isRoundedUpToGoal =
        goalM !== null && !isGoalMet && distance.format(distanceM, 1) === distance.format(goalM, 1);

    return (
        <Figure
            size={size}
            value={isLoaded ? distance.format(distanceM, isRoundedUpToGoal ? 2 : 1) : MISSING_VALUE}
            unit={goalM === null ? distance.symbol : `of ${distance.formatWithUnit(goalM, 0, 2)}`}
        />
    );
}
