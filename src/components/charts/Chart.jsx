import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { SPACING } from '../../constants/theme.js';
import { ChartPlotProvider } from './ChartPlotContext.jsx';

const DEFAULT_PADDING = { top: 8, right: 4, bottom: 24, left: 28 };

// The screen's and the card's padding and the card's border, on both sides. It sizes the frame before the first layout.
const USUAL_MARGIN = 2 * (SPACING.lg + SPACING.lg + 1);

function createScale([domainStart, domainEnd], rangeStart, rangeEnd) {
    return (value) => rangeStart + ((value - domainStart) / (domainEnd - domainStart)) * (rangeEnd - rangeStart);
}

function createPlot({ width, height, padding, xDomain, yDomain }) {
    const { left, top } = padding;
    const right = width - padding.right;
    const bottom = height - padding.bottom;
    return {
        width,
        left,
        top,
        right,
        bottom,
        scaleX: createScale(xDomain, left, right),
        scaleY: createScale(yDomain, bottom, top),
        // Victory's own container is left out: it claims every touch, which would stop the screen from scrolling.
        victoryProps: { standalone: false, width, height, padding, domain: { x: xDomain, y: yDomain } },
    };
}

/**
 * The frame of every chart, as wide as its parent. `children` draw in SVG, and `overlay` is a view on top of them;
 * both read the geometry with `useChartPlot`. `summary` is what a screen reader says for the chart.
 */
export default function Chart({ height, padding, xDomain, yDomain, summary, overlay, children }) {
    const windowWidth = useWindowDimensions().width;
    const [measuredWidth, setMeasuredWidth] = useState(0);
    const width = measuredWidth || windowWidth - USUAL_MARGIN;
    const plot = createPlot({ width, height, padding: { ...DEFAULT_PADDING, ...padding }, xDomain, yDomain });

    return (
        <View style={{ height }} onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}>
            <ChartPlotProvider plot={plot}>
                <View accessible role="img" aria-label={summary} style={styles.drawing}>
                    <Svg width={width} height={height}>
                        {children}
                    </Svg>
                </View>
                {overlay}
            </ChartPlotProvider>
        </View>
    );
}

const styles = StyleSheet.create({
    drawing: { position: 'absolute', top: 0, left: 0 },
});
