import { useFormatter } from '../../context/FormatterContext.jsx';
import { formatDuration } from '../../utils/formatDuration.js';
import DogAvatar from '../dogs/DogAvatar.jsx';
import CardSlice from '../ui/CardSlice.jsx';
import SessionRow from './SessionRow.jsx';

export default function HistorySessionRow({ session, dog, isFirst, isLast }) {
    const { formatTime } = useFormatter();
    const details = [
        formatTime(session.startedAt),
        formatDuration(session.activeSec),
        session.competitionRunId && 'Competition',
        session.correctedFromId && 'Corrected',
    ].filter(Boolean);

    return (
        <CardSlice isFirst={isFirst} isLast={isLast}>
            <SessionRow
                session={session}
                leading={<DogAvatar dog={dog} size={40} />}
                title={dog.name}
                details={details}
            />
        </CardSlice>
    );
}
