import { useCompetitionEvent } from '../../hooks/useCompetitionEvent.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { describeSchedule } from '../../domain/competition/competitionText.js';
import Card from '../ui/Card.jsx';
import Icon from '../ui/Icon.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';
import EventSummary from './EventSummary.jsx';

export default function RunningCompetitionCard({ competition, onPress }) {
    const formatter = useFormatter();
    const { event } = useCompetitionEvent(competition.id);
    const scheduleText = describeSchedule(competition, formatter);

    return (
        <Card isFeature label={`${competition.name}, running, ${scheduleText}`} onPress={onPress}>
            <SectionHeader
                title={competition.name}
                subtitle={scheduleText}
                trailing={<Icon name="chevron-forward" size={18} color="secondaryText" />}
            />
            {event && <EventSummary event={event} />}
        </Card>
    );
}
