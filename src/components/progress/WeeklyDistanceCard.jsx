import { useFormatter } from '../../context/FormatterContext.jsx';
import { TREND_WEEK_COUNT } from '../../domain/progress/trend.js';
import WeeklyDistanceChart from '../charts/WeeklyDistanceChart.jsx';
import Badge from '../ui/Badge.jsx';
import Card from '../ui/Card.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';

function describeTrend(trendPercent) {
    const period = `in ${TREND_WEEK_COUNT} weeks`;
    if (trendPercent === null) {
        return { icon: 'hourglass-outline', tone: 'neutral', label: 'No trend yet' };
    }
    if (trendPercent === 0) {
        return { icon: 'arrow-forward', tone: 'neutral', label: `No change ${period}` };
    }
    return trendPercent > 0
        ? { icon: 'trending-up', tone: 'success', label: `Up ${trendPercent}% ${period}` }
        : { icon: 'trending-down', tone: 'warning', label: `Down ${-trendPercent}% ${period}` };
}

export default function WeeklyDistanceCard({ progress }) {
    const { distance } = useFormatter();

    return (
        <Card>
            <SectionHeader
                title="Weekly distance"
                subtitle={`${distance.symbol} per week`}
                trailing={<Badge {...describeTrend(progress.trendPercent)} />}
            />
            <WeeklyDistanceChart weeks={progress.weeks} />
        </Card>
    );
}
