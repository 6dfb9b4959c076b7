import { useFormatter } from '../../context/FormatterContext.jsx';
import { describeSchedule } from '../../domain/competition/competitionText.js';
import ListRow from '../ui/ListRow.jsx';

export default function CompetitionRow({ competition, onPress }) {
    const formatter = useFormatter();
    const isDone = competition.status === 'done';

    return (
        <ListRow
            icon={isDone ? 'trophy' : 'calendar-outline'}
            tone={isDone ? 'warning' : 'primary'}
            title={competition.name}
            subtitle={describeSchedule(competition, formatter)}
            onPress={onPress}
        />
    );
}
