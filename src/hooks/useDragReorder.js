import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
    clamp,
    scrollTo,
    useAnimatedRef,
    useAnimatedScrollHandler,
    useFrameCallback,
    useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAdapters } from '../context/AdaptersContext.jsx';

const AUTO_SCROLL_ZONE_HEIGHT = 72;
const MAX_AUTO_SCROLL_POINTS_PER_MILLI = 1.6;

/** Returns the auto-scroll direction and strength for a finger at `touchY`: -1 at the top edge, 1 at the bottom. */
function getAutoScrollFactor(touchY, viewportHeight) {
    'worklet';
    const topDepth = Math.max(0, AUTO_SCROLL_ZONE_HEIGHT - touchY);
    const bottomDepth = Math.max(0, touchY - (viewportHeight - AUTO_SCROLL_ZONE_HEIGHT));
    return clamp((bottomDepth - topDepth) / AUTO_SCROLL_ZONE_HEIGHT, -1, 1);
}

/**
 * The drag state of `ReorderableList`, computed on the UI thread. One gesture covers the whole list, because a gesture
 * on a row would end when auto-scrolling makes the virtualized list unmount that row.
 */
export function useDragReorder({ items, rowHeight, handleWidth, onMove }) {
    const { haptics } = useAdapters();
    const listRef = useAnimatedRef();
    const scrollOffset = useSharedValue(0);
    const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
    const [draggedIndex, setDraggedIndex] = useState(null);
    const viewportHeight = useSharedValue(0);
    const touchY = useSharedValue(0);
    const gripOffset = useSharedValue(0);
    const fromIndex = useSharedValue(null);
    const toIndex = useSharedValue(null);
    const rowTop = useSharedValue(0);
    const itemCount = items.length;

    function followTouch() {
        'worklet';
        rowTop.set(touchY.get() - gripOffset.get());
        toIndex.set(clamp(Math.round((rowTop.get() + scrollOffset.get()) / rowHeight), 0, itemCount - 1));
    }

    const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
        const factor = getAutoScrollFactor(touchY.get(), viewportHeight.get());
        const distance = factor * Math.abs(factor) * MAX_AUTO_SCROLL_POINTS_PER_MILLI * (timeSincePreviousFrame ?? 0);
        const maxOffset = Math.max(scrollOffset.get(), itemCount * rowHeight - viewportHeight.get());
        if (distance !== 0) {
            scrollTo(listRef, 0, clamp(scrollOffset.get() + distance, 0, maxOffset), false);
            followTouch();
        }
    }, false);

    function startDrag(index) {
        haptics.play('selection');
        setDraggedIndex(index);
        autoScroll.setActive(true);
    }

    async function finishDrag(startIndex, endIndex) {
        autoScroll.setActive(false);
        // The rows stay shifted until `items` has the new order, so that they do not jump back in between.
        await onMove(items[startIndex], endIndex);
        fromIndex.set(null);
        setDraggedIndex(null);
    }

    const gesture = Gesture.Pan()
        .withTestId('reorder')
        .enabled(Boolean(onMove))
        .hitSlop({ right: 0, width: handleWidth })
        .minDistance(0)
        .onStart(({ y }) => {
            const contentY = y + scrollOffset.get();
            const index = Math.floor(contentY / rowHeight);
            if (fromIndex.get() === null && index >= 0 && index < itemCount) {
                gripOffset.set(contentY - index * rowHeight);
                touchY.set(y);
                followTouch();
                fromIndex.set(index);
                scheduleOnRN(startDrag, index);
            }
        })
        .onUpdate(({ y }) => {
            touchY.set(y);
            followTouch();
        })
        .onEnd((_event, isSuccessful) => {
            if (fromIndex.get() !== null) {
                scheduleOnRN(finishDrag, fromIndex.get(), isSuccessful ? toIndex.get() : fromIndex.get());
            }
        });

    return {
        gesture,
        listRef,
        draggedIndex,
        drag: { fromIndex, toIndex, rowTop },
        handleScroll,
        handleLayout: (event) => viewportHeight.set(event.nativeEvent.layout.height),
    };
}
