import { useWindowDimensions } from 'react-native';

import { formatOrdinal } from '../../domain/competition/competitionText.js';
import { formatCount } from '../../utils/formatCount.js';
import Figure from '../ui/Figure.jsx';
import ListRow from '../ui/ListRow.jsx';
import PositionNumber from './PositionNumber.jsx';

// With larger text, a result beside the name would leave the name only a few letters per line.
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

export default function StandingRow({ standing, resultFormat, onPress }) {
    const { rank, entrant, bestRun, validRunCount, isTied } = standing;
    const details = [
        formatCount(validRunCount, 'run'),
        resultFormat.formatOtherFigure(bestRun),
        isTied && 'tie, earlier run wins',
    ];
    const subtitle = details.filter(Boolean).join(' · ');
    const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
    const result = <Figure value={resultFormat.formatValue(bestRun)} unit={resultFormat.unit} />;

    return (
        <ListRow
            leading={<PositionNumber value={rank} />}
            title={entrant.displayName}
            subtitle={subtitle}
            label={`${formatOrdinal(rank)} place, ${entrant.displayName}, ${resultFormat.formatWithUnit(bestRun)}, ${subtitle}`}
            trailing={isStacked ? null : result}
            onPress={onPress}
        >
            {isStacked && result}
        </ListRow>
    );
}
