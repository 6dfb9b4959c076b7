import { useNavigation } from '@react-navigation/native';

import { describeLaterEntrants } from '../../domain/competition/competitionText.js';
import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';

/** Names the first of `queue` and those after it, and opens the running order. */
export default function UpNextCard({ competitionId, queue }) {
    const navigation = useNavigation();
    const [nextEntrant, ...laterEntrants] = queue;

    return (
        <RowCard>
            <ListRow
                icon={nextEntrant ? 'arrow-forward' : 'flag'}
                tone={nextEntrant ? 'primary' : 'success'}
                title={nextEntrant ? `Up next: ${nextEntrant.displayName}` : 'Nobody else is waiting'}
                subtitle={nextEntrant ? describeLaterEntrants(laterEntrants) : 'See all entrants'}
                onPress={() => navigation.navigate('EntrantList', { competitionId })}
            />
        </RowCard>
    );
}
