import { G, Polyline, Rect, Text } from 'react-native-svg';

import { FONTS } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useChartPlot } from './ChartPlotContext.jsx';

const LABEL_OFFSET = 4;
const LABEL_HEIGHT = 16;
const TEXT_BASELINE = 11.5;
const CHARACTER_WIDTH = 5.8;

/** A dashed line through `points` (`{ x, y }`). `label`, if given, goes above its first point. */
export default function ReferenceLine({ points, label, tone }) {
    const { tones } = useTheme();
    const { scaleX, scaleY } = useChartPlot();

    return (
        <G>
            <Polyline
                points={points.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(' ')}
                fill="none"
                stroke={tones[tone].color}
                strokeWidth={1.5}
                strokeDasharray={[5, 4]}
            />
            {label && <LineLabel x={scaleX(points[0].x)} lineY={scaleY(points[0].y)} label={label} tone={tone} />}
        </G>
    );
}

/** An opaque pill keeps the text legible where the data crosses it. */
function LineLabel({ x, lineY, label, tone }) {
    const { colors, tones } = useTheme();
    // SVG text cannot be measured before it is drawn, so the width is estimated from the character count.
    const width = label.length * CHARACTER_WIDTH + LABEL_HEIGHT / 2;
    const left = x + LABEL_OFFSET;
    const top = lineY - LABEL_OFFSET - LABEL_HEIGHT;

    return (
        <G>
            <Rect x={left} y={top} width={width} height={LABEL_HEIGHT} rx={LABEL_HEIGHT / 2} fill={colors.card} />
            <Text
                x={left + width / 2}
                y={top + TEXT_BASELINE}
                textAnchor="middle"
                fill={tones[tone].text}
                fontFamily={FONTS.semiBold}
                fontSize={10}
            >
                {label}
            </Text>
        </G>
    );
}
