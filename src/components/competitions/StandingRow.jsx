import { formatOrdinal } from '../../domain/competition/competitionText.js';
import { formatCount } from '../../utils/formatCount.js';
import Figure from '../ui/Figure.jsx';
import ListRow from '../ui/ListRow.jsx';
import PositionNumber from './PositionNumber.jsx';

export default function StandingRow({ standing, resultFormat, onPress }) {
    const { rank, entrant, bestRun, validRunCount, isTied } = standing;
    const details = [
        formatCount(validRunCount, 'run'),
        resultFormat.formatOtherFigure(bestRun),
        isTied && 'tie, earlier run wins',
    ];
    const subtitle = details.filter(Boolean).join(' · ');

    return (
        <ListRow
            leading={<PositionNumber value={rank} />}
            title={entrant.displayName}
            subtitle={subtitle}
            label={`${formatOrdinal(rank)} place, ${entrant.displayName}, ${resultFormat.formatWithUnit(bestRun)}, ${subtitle}`}
            trailing={<Figure value={resultFormat.formatValue(bestRun)} unit={resultFormat.unit} align="flex-end" />}
            onPress={onPress}
        />
    );
}
