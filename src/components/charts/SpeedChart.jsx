import { useMemo } from 'react';

import { useFormatter } from '../../context/FormatterContext.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { downsampleSpeeds } from '../../domain/session/downsampleSpeeds.js';
import { GAIT_LABELS, getGait } from '../../domain/session/gait.js';
import { formatClock, formatDuration } from '../../utils/formatDuration.js';
import { getAxisTicks } from '../../utils/getAxisTicks.js';
import Chart from './Chart.jsx';
import ChartAxis from './ChartAxis.jsx';
import ChartLine from './ChartLine.jsx';
import ChartReadout from './ChartReadout.jsx';
import { getTimeAxis } from './getTimeAxis.js';
import ReferenceLine from './ReferenceLine.jsx';
import ZoneBands from './ZoneBands.jsx';

const HEADROOM_FACTOR = 1.15;
const PADDING = { left: 24, right: 33 };
const COMPACT_PADDING = { ...PADDING, top: 6, bottom: 6 };

/**
 * Speed over active time, on the gait `zones` (`{ walkMaxMs, trotMaxMs }`). `avgMs` adds the average line.
 * `isCompact` leaves out the time axis and the touch readout. `overlay` replaces the readout.
 */
export default function SpeedChart({
    samples,
    zones,
    avgMs,
    isCompact = false,
    height = isCompact ? 88 : 168,
    overlay,
}) {
    const { colors } = useTheme();
    const { speed, formatNumber } = useFormatter();
    const points = useMemo(
        () =>
            downsampleSpeeds(samples).map((point) => ({ ...point, x: point.timeSec, y: speed.fromSi(point.speedMs) })),
        [samples, speed],
    );

    const durationSec = Math.max(samples.length, 1);
    const topMs = Math.max(0, ...points.map((point) => point.speedMs));
    const yMax = speed.fromSi(Math.max(topMs, zones.trotMaxMs) * HEADROOM_FACTOR);
    const yTicks = getAxisTicks(0, yMax, isCompact ? 3 : 4).filter((tick) => tick <= yMax);
    const averageText = avgMs === undefined ? '' : `, average ${speed.formatWithUnit(avgMs)}`;

    function describePoint({ timeSec, speedMs }) {
        const gaitLabel = GAIT_LABELS[getGait(speedMs, zones)] ?? 'Stopped';
        return { value: speed.formatWithUnit(speedMs), label: `${gaitLabel} at ${formatClock(timeSec)}` };
    }

    return (
        <Chart
            height={height}
            padding={isCompact ? COMPACT_PADDING : PADDING}
            xDomain={[0, durationSec]}
            yDomain={[0, yMax]}
            summary={`Speed over ${formatDuration(samples.length)}: top ${speed.formatWithUnit(topMs)}${averageText}`}
            overlay={overlay ?? (!isCompact && <ChartReadout points={points} describePoint={describePoint} />)}
        >
            <ZoneBands walkMax={speed.fromSi(zones.walkMaxMs)} trotMax={speed.fromSi(zones.trotMaxMs)} />
            <ChartAxis isVertical ticks={yTicks} formatTick={(tick) => formatNumber(tick, 0, 1)} />
            {!isCompact && <ChartAxis {...getTimeAxis(durationSec)} />}
            {points.length > 0 && <ChartLine points={points} color={colors.text} strokeWidth={1.75} />}
            {avgMs !== undefined && (
                <ReferenceLine
                    points={[0, durationSec].map((x) => ({ x, y: speed.fromSi(avgMs) }))}
                    label={`Avg ${speed.format(avgMs)}`}
                    tone="primary"
                />
            )}
        </Chart>
    );
}
