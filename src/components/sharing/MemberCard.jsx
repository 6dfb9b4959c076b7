import Avatar from '../ui/Avatar.jsx';
import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';

export default function MemberCard({ email, status }) {
    return (
        <RowCard>
            <ListRow leading={<Avatar name={email} />} title={email} subtitle={status} />
        </RowCard>
    );
}
