import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { groupSessionsByDay } from '../../domain/session/groupSessionsByDay.js';
import { useBottomClearance } from '../../hooks/useBottomClearance.js';
import { useToday } from '../../hooks/useToday.js';
import HistoryDayHeader from './HistoryDayHeader.jsx';
import HistorySessionRow from './HistorySessionRow.jsx';

// New sessions arrive at the top, where the default anchoring would push them out of view.
const SCROLL_ANCHORING = { disabled: true };

/** One item per session rather than per day, so that a trainer's busy day is still virtualized. */
function listItems(sessions, dogs) {
    const dogsById = new Map(dogs.map((dog) => [dog.id, dog]));
    return groupSessionsByDay(sessions).flatMap((day) => [
        { type: 'day', key: String(day.dayMillis), day },
        ...day.sessions.map((session, index) => ({
            type: 'session',
            key: session.id,
            session,
            dog: dogsById.get(session.dogId),
            isFirst: index === 0,
            isLast: index === day.sessions.length - 1,
        })),
    ]);
}

export default function HistoryList({ sessions, dogs, onEndReached }) {
    const bottomClearance = useBottomClearance();
    const todayMillis = useToday();
    const items = useMemo(() => listItems(sessions, dogs), [sessions, dogs]);

    function renderItem({ item: { type, day, session, dog, isFirst, isLast } }) {
        return type === 'day' ? (
            <HistoryDayHeader day={day} todayMillis={todayMillis} />
        ) : (
            <HistorySessionRow session={session} dog={dog} isFirst={isFirst} isLast={isLast} />
        );
    }

    return (
        <FlashList
            data={items}
            renderItem={renderItem}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            onEndReached={onEndReached}
            onEndReachedThreshold={0.75}
            contentContainerStyle={[styles.content, { paddingBottom: bottomClearance }]}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: SPACING.lg },
});
