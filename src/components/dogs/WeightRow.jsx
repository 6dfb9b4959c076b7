import { useFormatter } from '../../context/FormatterContext.jsx';
import { formatWeight, formatWeightWithUnit } from '../../domain/dog/formatWeight.js';
import { describeWeightChange } from '../../domain/dog/weightEntries.js';
import Figure from '../ui/Figure.jsx';
import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';

const ICON_BY_CHANGE_SIGN = { '-1': 'trending-down', 0: 'remove', 1: 'trending-up' };

export default function WeightRow({ entry, previousEntry, onPress }) {
    const formatter = useFormatter();
    const dateText = formatter.formatDate(entry.date);

    return (
        <RowCard>
            <ListRow
                icon={previousEntry ? ICON_BY_CHANGE_SIGN[Math.sign(entry.kg - previousEntry.kg)] : 'scale'}
                title={dateText}
                label={`${formatWeightWithUnit(entry.kg, formatter)}, ${dateText}`}
                trailing={<Figure value={formatWeight(entry.kg, formatter)} unit={formatter.weight.symbol} />}
                subtitle={previousEntry ? describeWeightChange([previousEntry, entry], formatter) : 'First weight'}
                onPress={onPress}
            />
        </RowCard>
    );
}
