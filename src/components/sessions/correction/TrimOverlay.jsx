import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { MIN_TARGET_SIZE, RADIUS, withOpacity } from '../../../constants/theme.js';
import { useThemedStyles } from '../../../hooks/useThemedStyles.js';
import { formatClock } from '../../../utils/formatDuration.js';
import { useChartPlot } from '../../charts/ChartPlotContext.jsx';
import Icon from '../../ui/Icon.jsx';
import { useTrimEdges } from './useTrimEdges.js';

const DRAG_ACTIVATION_DISTANCE = 2;
const LINE_OVERHANG = 1;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A speed chart's overlay: a draggable handle at each end of the kept part, and a scrim over the rest. */
export default function TrimOverlay({ control, durationSec }) {
    const styles = useThemedStyles(createStyles);
    const { left, right, top, bottom, scaleX } = useChartPlot();
    const { start, end } = useTrimEdges(control, durationSec);
    const startX = scaleX(start.valueSec);
    const endX = scaleX(end.valueSec);

    return (
        <View style={[styles.layer, { top, height: bottom - top }]}>
            <View style={[styles.scrim, { left: left - LINE_OVERHANG, width: startX - left + LINE_OVERHANG }]} />
            <View style={[styles.scrim, { left: endX, width: right - endX + LINE_OVERHANG }]} />
            <View style={[styles.selection, { left: startX, width: endX - startX }]} />
            <TrimHandle edge={start} icon="chevron-back" />
            <TrimHandle edge={end} icon="chevron-forward" />
        </View>
    );
}

function TrimHandle({ edge, icon }) {
    const styles = useThemedStyles(createStyles);
    const { scaleX } = useChartPlot();
    const dragOriginSec = useSharedValue(0);
    const pointsPerSec = scaleX(1) - scaleX(0);

    const dragGesture = Gesture.Pan()
        .withTestId(`trim-${edge.name}`)
        .runOnJS(true)
        .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
        .onBegin(() => dragOriginSec.set(edge.valueSec))
        .onUpdate(({ translationX }) => edge.moveTo(dragOriginSec.get() + translationX / pointsPerSec));

    return (
        <GestureDetector gesture={dragGesture}>
            <View
                accessible
                // iOS maps no trait to role="slider", so VoiceOver could not adjust the handle.
                accessibilityRole="adjustable"
                aria-label={`Session ${edge.name}`}
                aria-valuetext={formatClock(edge.valueSec)}
                accessibilityActions={ADJUST_ACTIONS}
                onAccessibilityAction={({ nativeEvent }) =>
                    edge.moveBySteps(nativeEvent.actionName === 'increment' ? 1 : -1)
                }
                style={[styles.handle, { left: scaleX(edge.valueSec) - MIN_TARGET_SIZE / 2 }]}
            >
                <View style={styles.grip}>
                    <Icon name={icon} size={12} color="onButton" />
                </View>
            </View>
        </GestureDetector>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        layer: { position: 'absolute', left: 0, right: 0 },
        scrim: { position: 'absolute', height: '100%', backgroundColor: withOpacity(colors.card, 0.78) },
        selection: { position: 'absolute', height: '100%', borderWidth: 2, borderRadius: 4, borderColor: colors.chart },
        handle: {
            position: 'absolute',
            width: MIN_TARGET_SIZE,
            height: '100%',
            alignItems: 'center',
            justifyContent: 'center',
        },
        grip: {
            width: 14,
            height: 40,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADIUS.pill,
            backgroundColor: colors.button,
        },
    });
