import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { FONTS } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { getAxisTicks } from '../../utils/getAxisTicks.js';
import AppText from '../ui/AppText.jsx';
import Badge from '../ui/Badge.jsx';
import { describeGait } from './describeRecording.js';
import GaugeArc from './GaugeArc.jsx';
import { GAUGE_HEIGHT, GAUGE_WIDTH } from './gaugeGeometry.js';
import GaugeScale from './GaugeScale.jsx';

const MAX_INTERVAL_COUNT = 6;
const SPEED_FONT_SIZE = 62;
const SPEED_TOP = 136;
// A longer label at the large size would cover the ends of the scale.
const MAX_LARGE_LABEL_LENGTH = 10;

/** A recording's live speed on its gait zones. The scale reaches twice the trot limit, or the top speed. */
export default function SpeedGauge({ recording, width }) {
    const { speed } = useFormatter();
    const { speedMs, topMs, zones, gait, status } = recording;
    const ticks = getAxisTicks(0, speed.fromSi(Math.max(2 * zones.trotMaxMs, topMs)), MAX_INTERVAL_COUNT);
    const maxSpeed = ticks.at(-1);
    const scale = width / GAUGE_WIDTH;
    const fontSize = SPEED_FONT_SIZE * scale;
    const gaitBadge = describeGait(recording);
    const spokenSpeed = speedMs === null ? 'not available' : speed.formatWithUnit(speedMs, 2);

    return (
        <View accessible role="img" aria-label={`Speed: ${spokenSpeed}. ${gaitBadge.label}`} style={styles.gauge}>
            <Svg width={width} height={GAUGE_HEIGHT * scale} viewBox={`0 0 ${GAUGE_WIDTH} ${GAUGE_HEIGHT}`}>
                <GaugeScale zones={zones} maxSpeed={maxSpeed} tickCount={ticks.length} />
                <GaugeArc
                    fraction={Math.min(1, speed.fromSi(speedMs ?? 0) / maxSpeed)}
                    tone={(status === 'recording' && gait) || 'rest'}
                />
            </Svg>
            <View style={[styles.readout, { top: SPEED_TOP * scale }]}>
                <AppText maxFontSizeMultiplier={1} style={[styles.speed, { fontSize, lineHeight: fontSize * 1.15 }]}>
                    {speed.format(speedMs, 2)}
                </AppText>
                <AppText variant="secondary" maxFontSizeMultiplier={1.2}>
                    {speed.symbol}
                </AppText>
            </View>
            <Badge {...gaitBadge} isLarge={gaitBadge.label.length <= MAX_LARGE_LABEL_LENGTH} style={styles.gait} />
        </View>
    );
}

const styles = StyleSheet.create({
    gauge: { alignSelf: 'center', alignItems: 'center' },
    readout: { position: 'absolute', alignItems: 'center' },
    speed: { fontFamily: FONTS.display, fontVariant: ['tabular-nums'] },
    gait: { position: 'absolute', bottom: 0 },
});
