import { useFormatter } from '../../context/FormatterContext.jsx';
import { formatWeight, formatWeightWithUnit } from '../../domain/dog/formatWeight.js';
import { describeWeightChange } from '../../domain/dog/weightEntries.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import Figure from '../ui/Figure.jsx';
import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';

const ICON_BY_CHANGE_SIGN = { '-1': 'trending-down', 0: 'remove', 1: 'trending-up' };

export default function WeightRow({ entry, previousEntry, onPress }) {
    const formatter = useFormatter();
    const dateText = formatter.formatDate(entry.date);
    const isStacked = useIsNarrowLayout();
    const icon = previousEntry ? ICON_BY_CHANGE_SIGN[Math.sign(entry.kg - previousEntry.kg)] : 'scale';
    const figure = <Figure value={formatWeight(entry.kg, formatter)} unit={formatter.weight.symbol} />;

    return (
        <RowCard>
            <ListRow
                icon={isStacked ? null : icon}
                title={dateText}
                subtitle={previousEntry ? describeWeightChange([previousEntry, entry], formatter) : 'First weight'}
                label={`${formatWeightWithUnit(entry.kg, formatter)}, ${dateText}`}
                trailing={isStacked ? null : figure}
                onPress={onPress}
            >
                {isStacked && figure}
            </ListRow>
        </RowCard>
    );
}
