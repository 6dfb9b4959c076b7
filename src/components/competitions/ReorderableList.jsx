import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SPACING } from '../../constants/theme.js';
import { useDragReorder } from '../../hooks/useDragReorder.js';

const SHIFT_DURATION_MILLIS = 140;
const HANDLE_COLUMN_WIDTH = 68;

function ShiftingRow({ index, rowHeight, drag, children }) {
    const animatedStyle = useAnimatedStyle(() => {
        const fromIndex = drag.fromIndex.get();
        const toIndex = drag.toIndex.get();
        if (fromIndex === null) {
            return { opacity: 1, transform: [{ translateY: 0 }] };
        }
        const isShiftedUp = fromIndex < index && index <= toIndex;
        const isShiftedDown = toIndex <= index && index < fromIndex;
        const offset = (Number(isShiftedDown) - Number(isShiftedUp)) * rowHeight;
        return {
            opacity: index === fromIndex ? 0 : 1,
            transform: [{ translateY: withTiming(offset, { duration: SHIFT_DURATION_MILLIS }) }],
        };
    });

    return <Animated.View style={[{ height: rowHeight }, animatedStyle]}>{children}</Animated.View>;
}

/**
 * A virtualized list of rows that are all `rowHeight` high. With `onMove(item, toIndex)`, a row can be dragged by the
 * column at the right edge, where `renderRow(item, index, isDragged)` should draw a handle.
 */
export default function ReorderableList({ items, rowHeight, renderRow, onMove }) {
    const { gesture, listRef, handleLayout, handleScroll, drag, draggedIndex } = useDragReorder({
        items,
        rowHeight,
        handleWidth: HANDLE_COLUMN_WIDTH,
        onMove,
    });
    const draggedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: drag.rowTop.get() }] }));

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View style={styles.container} onLayout={handleLayout} collapsable={false}>
                <Animated.FlatList
                    ref={listRef}
                    data={items}
                    getItemLayout={(_items, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
                    windowSize={5}
                    onScroll={handleScroll}
                    contentContainerStyle={styles.content}
                    renderItem={({ item, index }) => (
                        <ShiftingRow index={index} rowHeight={rowHeight} drag={drag}>
                            {renderRow(item, index, false)}
                        </ShiftingRow>
                    )}
                />
                {items[draggedIndex] && (
                    <Animated.View style={[styles.draggedRow, { height: rowHeight }, draggedStyle]} aria-hidden>
                        {renderRow(items[draggedIndex], draggedIndex, true)}
                    </Animated.View>
                )}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, overflow: 'hidden' },
    content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxl },
    draggedRow: { position: 'absolute', top: 0, left: SPACING.lg, right: SPACING.lg, pointerEvents: 'none' },
});
