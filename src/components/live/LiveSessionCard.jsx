import { memo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useRecording } from '../../hooks/useRecording.js';
import { formatClock } from '../../utils/formatDuration.js';
import Figure from '../ui/Figure.jsx';
import WorkoutStepCard from '../workouts/WorkoutStepCard.jsx';
import DogAccessBanner from './DogAccessBanner.jsx';
import RecentSpeedChart from './RecentSpeedChart.jsx';
import RecordingNotices from './RecordingNotices.jsx';
import SensorStatusLine from './SensorStatusLine.jsx';
import SpeedGauge from './SpeedGauge.jsx';
import WaitingHint from './WaitingHint.jsx';

const MAX_GAUGE_WIDTH = 400;
const GAUGE_WIDTH_PER_WINDOW_HEIGHT = 0.43;
const MIN_WIDTH_FOR_LARGE_FIGURES = 360;

/** One page of the live screen. It subscribes to its own recording, so a packet renders no other page. */
function LiveSessionCard({ recordingId, isCurrent }) {
    const recording = useRecording(recordingId);
    const samples = useServices().recording.getSamples(recordingId);
    const { distance } = useFormatter();
    const { width, height } = useWindowDimensions();
    const gaugeWidth = Math.min(width - 2 * SPACING.lg, height * GAUGE_WIDTH_PER_WINDOW_HEIGHT, MAX_GAUGE_WIDTH);
    const isWaiting = recording.status === 'waiting';
    const figureSize = width >= MIN_WIDTH_FOR_LARGE_FIGURES ? 'large' : 'medium';

    return (
        <ScrollView aria-hidden={!isCurrent} style={{ width }} contentContainerStyle={styles.content}>
            <SpeedGauge recording={recording} width={gaugeWidth} />
            <View style={styles.figures}>
                <Figure size={figureSize} align="center" label="Time" value={formatClock(recording.elapsedSec)} />
                <Figure
                    size={figureSize}
                    align="center"
                    label="Distance"
                    value={distance.format(recording.distanceM)}
                    unit={distance.symbol}
                />
            </View>
            <DogAccessBanner dog={recording.dog} />
            <RecordingNotices recording={recording} />
            {recording.workout && <WorkoutStepCard recordingId={recordingId} />}
            {isWaiting && !recording.isSensorLost && <WaitingHint name={recording.name} />}
            {!isWaiting && <RecentSpeedChart samples={samples} sampleCount={samples.length} zones={recording.zones} />}
            <SensorStatusLine recording={recording} />
        </ScrollView>
    );
}

export default memo(LiveSessionCard);

const styles = StyleSheet.create({
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
    figures: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-evenly',
        columnGap: SPACING.lg,
        paddingVertical: SPACING.sm,
    },
});
