import { memo } from 'react';
import { Path, Text } from 'react-native-svg';
import { FONTS } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { getArcPath, getGaugePoint } from './gaugeGeometry.js';

const ZONE_RADIUS = 172;
const ZONE_GAP_FRACTION = 0.009;
const LABEL_RADIUS = 121;
const LABEL_BASELINE_OFFSET = 4.5;

/** The gait zones and the numbers of a gauge that ends at `maxSpeed`. Speeds are in the user's unit. */
function GaugeScale({ zones, maxSpeed, tickCount }) {
    const { colors, tones } = useTheme();
    const { speed, formatNumber } = useFormatter();
    const walkEnd = speed.fromSi(zones.walkMaxMs) / maxSpeed;
    const trotEnd = speed.fromSi(zones.trotMaxMs) / maxSpeed;
    const rangeByGait = {
        walk: [0, walkEnd - ZONE_GAP_FRACTION],
        trot: [walkEnd + ZONE_GAP_FRACTION, trotEnd - ZONE_GAP_FRACTION],
        run: [trotEnd + ZONE_GAP_FRACTION, 1],
    };
    const tickFractions = Array.from({ length: tickCount }, (_, index) => index / (tickCount - 1));

    return (
        <>
            {Object.entries(rangeByGait).map(([gait, [start, end]]) => (
                <Path
                    key={gait}
                    d={getArcPath(start, Math.max(start, end), ZONE_RADIUS)}
                    stroke={tones[gait].color}
                    strokeWidth={4}
                    strokeLinecap="round"
                    fill="none"
                />
            ))}
            {tickFractions.map((fraction) => {
                const { x, y } = getGaugePoint(fraction, LABEL_RADIUS);
                return (
                    <Text
                        key={fraction}
                        x={x}
                        y={y + LABEL_BASELINE_OFFSET}
                        fill={colors.secondaryText}
                        fontFamily={FONTS.regular}
                        fontSize={13}
                        textAnchor="middle"
                    >
                        {formatNumber(fraction * maxSpeed, 0, 1)}
                    </Text>
                );
            })}
        </>
    );
}

export default memo(GaugeScale);
