import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';

export default function WaitingHint({ name }) {
    return (
        <RowCard>
            <ListRow
                icon="paw"
                title="No need to tap again"
                subtitle={`The clock starts by itself at ${name}’s first step.`}
            />
        </RowCard>
    );
}
