import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
const GAIT_OVERLAP = 40;
// The width between the ends of the scale, and that of one character of a large and of a small badge.
const OPENING_WIDTH = 160;
const CHARACTER_WIDTH = { large: 15, small: 7 };

/** A recording's live speed on its gait zones. The scale reaches twice the trot limit, or the top speed. */
export default function SpeedGauge({ recording, width }) {
    const { speed } = useFormatter();
    const { fontScale } = useWindowDimensions();
    const { speedMs, topMs, zones, gait, status } = recording;
    const ticks = getAxisTicks(0, speed.fromSi(Math.max(2 * zones.trotMaxMs, topMs)), MAX_INTERVAL_COUNT);
    const maxSpeed = ticks.at(-1);
    const scale = width / GAUGE_WIDTH;
    const fontSize = SPEED_FONT_SIZE * scale;
    const gaitBadge = describeGait(recording);
    const fitsOpening = (size) => gaitBadge.label.length * CHARACTER_WIDTH[size] * fontScale <= OPENING_WIDTH * scale;
    const gaitMargin = fitsOpening('small') ? -GAIT_OVERLAP * scale : 0;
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
            <View style={[styles.gait, { marginTop: gaitMargin, minHeight: GAIT_OVERLAP * scale }]}>
                <Badge {...gaitBadge} isLarge={fitsOpening('large')} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    gauge: { alignSelf: 'center', alignItems: 'center' },
    readout: { position: 'absolute', alignItems: 'center' },
    speed: { fontFamily: FONTS.display, fontVariant: ['tabular-nums'] },
    gait: { justifyContent: 'flex-end' },
});
