import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';

export default function TakeoverFacts() {
    return (
        <RowCard>
            <ListRow
                icon="list"
                title="The queue and results come along"
                subtitle="The other phone becomes read-only."
            />
            <ListRow
                icon="bluetooth"
                tone="success"
                title="You pair the sensor here"
                subtitle="The event keeps its roller size, so all runs stay comparable."
            />
        </RowCard>
    );
}
