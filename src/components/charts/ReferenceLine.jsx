import { G, Polyline, Text } from 'react-native-svg';

import { FONTS } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useChartPlot } from './ChartPlotContext.jsx';

const LABEL_OFFSET = 6;

/** A dashed line through `points` (`{ x, y }`), labelled above its first point, or its last with `isLabelAtEnd`. */
export default function ReferenceLine({ points, label, tone, isLabelAtEnd = false }) {
    const { colors, tones } = useTheme();
    const { scaleX, scaleY } = useChartPlot();
    const anchor = isLabelAtEnd ? points.at(-1) : points[0];
    const labelProps = {
        x: scaleX(anchor.x) + (isLabelAtEnd ? -LABEL_OFFSET : LABEL_OFFSET),
        y: scaleY(anchor.y) - LABEL_OFFSET,
        textAnchor: isLabelAtEnd ? 'end' : 'start',
        fontFamily: FONTS.semiBold,
        fontSize: 11,
    };

    return (
        <G>
            <Polyline
                points={points.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(' ')}
                fill="none"
                stroke={tones[tone].color}
                strokeWidth={1.5}
                strokeDasharray={[5, 4]}
            />
            {/* The outline keeps the label legible where it crosses the data. */}
            <Text {...labelProps} fill={colors.card} stroke={colors.card} strokeWidth={4} strokeLinejoin="round">
                {label}
            </Text>
            <Text {...labelProps} fill={tones[tone].text}>
                {label}
            </Text>
        </G>
    );
}
