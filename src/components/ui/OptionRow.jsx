import Icon from './Icon.jsx';
import ListRow from './ListRow.jsx';

/** A `ListRow` that is one choice of several. */
export default function OptionRow({ isSelected, ...rowProps }) {
    return (
        <ListRow
            role="radio"
            aria-checked={isSelected}
            trailing={
                <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    size={24}
                    color={isSelected ? 'link' : 'secondaryText'}
                />
            }
            {...rowProps}
        />
    );
}
