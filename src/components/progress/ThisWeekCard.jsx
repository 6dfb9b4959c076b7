import { useCurrentWeek } from '../../hooks/useCurrentWeek.js';
import Card from '../ui/Card.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';
import DayBars from './DayBars.jsx';
import WeekDistance from './WeekDistance.jsx';

export default function ThisWeekCard({ dog }) {
    const { status, week, days } = useCurrentWeek(dog);

    return (
        <Card>
            <SectionHeader title="This week" trailing={<WeekDistance week={week} isLoaded={status === 'ready'} />} />
            <DayBars days={days} isLoaded={status === 'ready'} />
        </Card>
    );
}
