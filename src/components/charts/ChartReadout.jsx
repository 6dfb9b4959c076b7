import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme.js';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import AppText from '../ui/AppText.jsx';
import { useChartPlot } from './ChartPlotContext.jsx';

const VISIBLE_AFTER_RELEASE_MILLIS = 4000;
const TOOLTIP_WIDTH = 132;
const TOOLTIP_RISE = 44;
const MARKER_SIZE = 12;

/**
 * A Chart's overlay that shows the value at the touched position. `points` are `{ x, y }` with any further fields,
 * and `describePoint(point)` returns the `{ value, label }` texts.
 */
export default function ChartReadout({ points, describePoint }) {
    const { clock } = useAdapters();
    const { scaleX } = useChartPlot();
    const [touch, setTouch] = useState(null);
    const pageOffsetRef = useRef(0);

    useEffect(() => {
        return touch?.isReleased ? clock.setTimer(() => setTouch(null), VISIBLE_AFTER_RELEASE_MILLIS) : undefined;
    }, [clock, touch]);

    // locationX is only reliable while the finger is inside the view, so moves are measured in page coordinates.
    function handleGrant({ nativeEvent }) {
        pageOffsetRef.current = nativeEvent.pageX - nativeEvent.locationX;
        setTouch({ x: nativeEvent.locationX });
    }

    function findNearestPoint(touchX) {
        const getGap = (point) => Math.abs(scaleX(point.x) - touchX);
        return points.reduce((nearest, point) => (getGap(point) < getGap(nearest) ? point : nearest));
    }

    const point = touch && points.length > 0 ? findNearestPoint(touch.x) : null;
    return (
        <View
            testID="chart-readout"
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderGrant={handleGrant}
            onResponderMove={({ nativeEvent }) => setTouch({ x: nativeEvent.pageX - pageOffsetRef.current })}
            onResponderRelease={() => setTouch((current) => current && { ...current, isReleased: true })}
            onResponderTerminate={() => setTouch(null)}
        >
            {point && <PointTooltip point={point} {...describePoint(point)} />}
        </View>
    );
}

function PointTooltip({ point, value, label }) {
    const styles = useThemedStyles(createStyles);
    const { width, top, bottom, scaleX, scaleY } = useChartPlot();
    const x = scaleX(point.x);
    const tooltipLeft = Math.min(Math.max(x - TOOLTIP_WIDTH / 2, 0), width - TOOLTIP_WIDTH);

    return (
        <View style={styles.layer}>
            <View style={[styles.cursor, { left: x - 0.5, height: bottom }]} />
            <View style={[styles.marker, { left: x - MARKER_SIZE / 2, top: scaleY(point.y) - MARKER_SIZE / 2 }]} />
            <View style={[styles.tooltip, { left: tooltipLeft, top: top - TOOLTIP_RISE }]}>
                <AppText variant="label" color="background" numberOfLines={1} maxFontSizeMultiplier={1.1}>
                    {value}
                </AppText>
                <AppText variant="caption" color="background" numberOfLines={1} maxFontSizeMultiplier={1.1}>
                    {label}
                </AppText>
            </View>
        </View>
    );
}

const createStyles = ({ colors, shadows }) =>
    StyleSheet.create({
        layer: { flex: 1, pointerEvents: 'none' },
        cursor: { position: 'absolute', top: 0, width: 1, backgroundColor: colors.secondaryText },
        marker: {
            position: 'absolute',
            width: MARKER_SIZE,
            height: MARKER_SIZE,
            borderRadius: RADIUS.pill,
            borderWidth: 2.5,
            borderColor: colors.text,
            backgroundColor: colors.card,
        },
        tooltip: {
            position: 'absolute',
            width: TOOLTIP_WIDTH,
            alignItems: 'center',
            paddingVertical: SPACING.xs,
            borderRadius: RADIUS.input,
            backgroundColor: colors.text,
            boxShadow: shadows.floating,
        },
    });
