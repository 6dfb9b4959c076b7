import { G, Rect, Text } from 'react-native-svg';

import { FONTS } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { STEP_GAIT_LABELS } from '../../domain/workout/describeWorkout.js';
import { useChartPlot } from './ChartPlotContext.jsx';

const LABEL_FONT_SIZE = 10;
const BAND_OPACITY = 0.14;

/** The walk, trot and run bands of a speed chart, named at its right. `walkMax` and `trotMax` are in the y unit. */
export default function ZoneBands({ walkMax, trotMax }) {
    const { tones } = useTheme();
    const { left, right, top, bottom, scaleY } = useChartPlot();
    const walkTop = Math.max(top, scaleY(walkMax));
    const trotTop = Math.max(top, scaleY(trotMax));
    const bands = [
        { gait: 'walk', y: walkTop, height: bottom - walkTop },
        { gait: 'trot', y: trotTop, height: walkTop - trotTop },
        { gait: 'run', y: top, height: trotTop - top },
    ];

    return bands.map(({ gait, y, height }) => (
        <G key={gait}>
            <Rect
                x={left}
                y={y}
                width={right - left}
                height={height}
                fill={tones[gait].color}
                fillOpacity={BAND_OPACITY}
            />
            {height >= LABEL_FONT_SIZE && (
                <Text
                    x={right + 8}
                    y={y + height / 2 + LABEL_FONT_SIZE / 3}
                    fill={tones[gait].text}
                    fontFamily={FONTS.semiBold}
                    fontSize={LABEL_FONT_SIZE}
                >
                    {STEP_GAIT_LABELS[gait]}
                </Text>
            )}
        </G>
    ));
}
