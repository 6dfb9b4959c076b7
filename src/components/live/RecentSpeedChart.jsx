import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import SpeedChart from '../charts/SpeedChart.jsx';
import Card from '../ui/Card.jsx';

// A fixed window keeps the cost of a redraw independent of the session's length.
const WINDOW_SEC = 600;

/** The last ten minutes of `samples`, an array that grows in place, up to `sampleCount`. */
function RecentSpeedChart({ samples, sampleCount, zones }) {
    const recentSamples = useMemo(
        () => samples.slice(Math.max(0, sampleCount - WINDOW_SEC), sampleCount),
        [samples, sampleCount],
    );

    return (
        <Card style={styles.card}>
            <SpeedChart isCompact samples={recentSamples} zones={zones} />
        </Card>
    );
}

export default memo(RecentSpeedChart);

const styles = StyleSheet.create({
    card: { paddingVertical: SPACING.md },
});
