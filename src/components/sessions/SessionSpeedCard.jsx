import { useFormatter } from '../../context/FormatterContext.jsx';
import SpeedChart from '../charts/SpeedChart.jsx';
import AppText from '../ui/AppText.jsx';
import Card from '../ui/Card.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';

export default function SessionSpeedCard({ session, samples }) {
    const { speed } = useFormatter();

    return (
        <Card>
            <SectionHeader title="Speed" trailing={<AppText variant="caption">{speed.symbol}</AppText>} />
            {samples?.length > 0 ? (
                <SpeedChart samples={samples} zones={session} avgMs={session.avgMs} />
            ) : (
                <AppText variant="secondary">There are no speed readings to chart for this session.</AppText>
            )}
        </Card>
    );
}
