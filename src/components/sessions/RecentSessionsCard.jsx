import { useFormatter } from '../../context/FormatterContext.jsx';
import { useRecentSessions } from '../../hooks/useRecentSessions.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDuration } from '../../utils/formatDuration.js';
import IconTile from '../ui/IconTile.jsx';
import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';
import SessionRow from './SessionRow.jsx';

export default function RecentSessionsCard({ dog }) {
    const { status, data: sessions, retry } = useRecentSessions(dog.id);

    if (status === 'loading') {
        return null;
    }
    return (
        <RowCard>
            {status === 'error' && (
                <ListRow
                    icon="alert-circle"
                    tone="danger"
                    title="Sessions didn’t load"
                    subtitle="Tap to try again"
                    onPress={retry}
                />
            )}
            {sessions?.length === 0 && (
                <ListRow
                    icon="speedometer-outline"
                    tone="neutral"
                    title="No sessions yet"
                    subtitle="Each finished run shows up here"
                />
            )}
            {sessions?.map((session) => (
                <RecentSessionRow key={session.id} session={session} />
            ))}
        </RowCard>
    );
}

function RecentSessionRow({ session }) {
    const { speed, formatRelativeDay, formatTime } = useFormatter();
    const todayMillis = useToday();

    return (
        <SessionRow
            session={session}
            leading={<IconTile icon={session.competitionRunId ? 'trophy' : 'speedometer'} />}
            title={`${formatRelativeDay(session.startedAt, todayMillis)}, ${formatTime(session.startedAt)}`}
            details={[formatDuration(session.activeSec), `avg ${speed.formatWithUnit(session.avgMs)}`]}
        />
    );
}
