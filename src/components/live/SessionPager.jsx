import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import LiveSessionCard from './LiveSessionCard.jsx';

/** The live sessions as pages to swipe through. */
export default function SessionPager({ recordingIds, currentId, onChange }) {
    const { width } = useWindowDimensions();
    const scrollViewRef = useRef(null);
    const scrolledIndexRef = useRef(0);
    const currentIndex = recordingIds.indexOf(currentId);

    function showCurrentPage() {
        scrolledIndexRef.current = currentIndex;
        scrollViewRef.current?.scrollTo({ x: currentIndex * width, animated: false });
    }

    useEffect(() => {
        // A swipe has already moved there, and scrolling again would cut it short.
        if (scrolledIndexRef.current !== currentIndex) {
            showCurrentPage();
        }
    });

    function handleScroll(event) {
        const index = Math.round(event.nativeEvent.contentOffset.x / width);
        if (index !== scrolledIndexRef.current && recordingIds[index]) {
            scrolledIndexRef.current = index;
            onChange(recordingIds[index]);
        }
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            testID="session-pager"
            horizontal
            pagingEnabled
            scrollEnabled={recordingIds.length > 1}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onScroll={handleScroll}
            onContentSizeChange={showCurrentPage}
        >
            {recordingIds.map((id) => (
                <LiveSessionCard key={id} recordingId={id} isCurrent={id === currentId} />
            ))}
        </ScrollView>
    );
}
