import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import HistoryList from '../../components/sessions/HistoryList.jsx';
import NoSessionsState from '../../components/sessions/NoSessionsState.jsx';
import SyncBanner from '../../components/sync/SyncBanner.jsx';
import BrandMark from '../../components/ui/BrandMark.jsx';
import ChipGroup from '../../components/ui/ChipGroup.jsx';
import ErrorState from '../../components/ui/ErrorState.jsx';
import LoadingState from '../../components/ui/LoadingState.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { listWeekDates } from '../../domain/progress/weeks.js';
import { useDogs } from '../../hooks/useDogs.js';
import { useDogSubscription } from '../../hooks/useDogSubscription.js';
import { useSessionHistory } from '../../hooks/useSessionHistory.js';
import { formatCount } from '../../utils/formatCount.js';

const ALL_DOGS_OPTION = { value: null, label: 'All dogs' };

export default function HistoryScreen({ route }) {
    const { dogId, weekStartDate } = route.params ?? {};
    const navigation = useNavigation();
    const { formatDateRange } = useFormatter();
    const allDogs = useDogs();
    const selectedDog = allDogs.find((dog) => dog.id === dogId);
    const dogs = useMemo(() => (selectedDog ? [selectedDog] : allDogs), [selectedDog, allDogs]);
    const { status, sessions, totalCount, loadMore, retry } = useSessionHistory(dogs, weekStartDate);
    useDogSubscription(dogs.length === 1 ? dogs[0].id : null);

    const subtitleParts = [
        selectedDog?.name,
        weekStartDate && formatDateRange(weekStartDate, listWeekDates(weekStartDate).at(-1)),
        status === 'ready' && formatCount(totalCount, 'session'),
    ];
    const hasSessions = status === 'ready' && sessions.length > 0;

    return (
        <Screen
            title="History"
            subtitle={subtitleParts.filter(Boolean).join(' · ')}
            headerRight={<BrandMark />}
            isScrollable={false}
        >
            <View style={styles.header}>
                <SyncBanner />
                {allDogs.length > 1 && (
                    <ChipGroup
                        isScrollable
                        label="Filter by dog"
                        options={[ALL_DOGS_OPTION, ...allDogs.map((dog) => ({ value: dog.id, label: dog.name }))]}
                        value={selectedDog?.id ?? null}
                        onChange={(value) => navigation.setParams({ dogId: value })}
                    />
                )}
            </View>
            {hasSessions ? (
                <HistoryList sessions={sessions} dogs={dogs} onEndReached={loadMore} />
            ) : (
                <ScrollView contentContainerStyle={styles.state}>
                    {status === 'loading' && <LoadingState />}
                    {status === 'error' && <ErrorState onRetry={retry} />}
                    {status === 'ready' && (
                        <NoSessionsState
                            dogs={dogs}
                            icon="calendar-outline"
                            title={weekStartDate ? 'No sessions that week' : 'No sessions yet'}
                            message="Finished runs are listed here, day by day."
                        />
                    )}
                </ScrollView>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
    state: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxxl },
});
