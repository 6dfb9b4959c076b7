import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import DogListItem from '../../components/dogs/DogListItem.jsx';
import DogSearchInput from '../../components/dogs/DogSearchInput.jsx';
import InvitationList from '../../components/sharing/InvitationList.jsx';
import SyncBanner from '../../components/sync/SyncBanner.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import RowCard from '../../components/ui/RowCard.jsx';
import Screen from '../../components/ui/Screen.jsx';
import TextButton from '../../components/ui/TextButton.jsx';
import { SPACING } from '../../constants/theme.js';
import { MIN_SEARCHABLE_DOG_COUNT, searchDogs } from '../../domain/dog/searchDogs.js';
import { useBottomClearance } from '../../hooks/useBottomClearance.js';
import { useDogs } from '../../hooks/useDogs.js';
import { useToday } from '../../hooks/useToday.js';

// Each rendered row reads its dog's week from storage, so few rows are rendered ahead of the viewport.
const RENDER_WINDOW_VIEWPORT_COUNT = 3;

export default function DogListScreen({ navigation }) {
    const dogs = useDogs();
    const todayMillis = useToday();
    const bottomClearance = useBottomClearance();
    const [query, setQuery] = useState('');
    const isSearchable = dogs.length >= MIN_SEARCHABLE_DOG_COUNT;
    const addDog = () => navigation.navigate('DogEditor');

    const notices = (
        <>
            <SyncBanner />
            <InvitationList />
        </>
    );

    const links = (
        <RowCard>
            <ListRow
                icon="key"
                title="Claim a dog"
                subtitle="Enter a handover code"
                onPress={() => navigation.navigate('ClaimDog')}
            />
            <ListRow
                icon="bluetooth"
                title="Treadmills"
                subtitle="Sensors and roller sizes"
                onPress={() => navigation.navigate('TreadmillList')}
            />
        </RowCard>
    );

    const emptyState =
        dogs.length === 0 ? (
            <EmptyState
                icon="paw-outline"
                title="Add your first dog"
                message="A name is all it takes to start."
                actionLabel="Add a dog"
                actionIcon="add"
                onAction={addDog}
            />
        ) : (
            <EmptyState
                icon="search"
                tone="neutral"
                title="No dog matches"
                message="Try part of the name, or a breed."
            />
        );

    return (
        <Screen
            title="Dogs"
            isTab
            isScrollable={false}
            headerRight={dogs.length > 0 && <TextButton label="Add a dog" icon="add" onPress={addDog} />}
        >
            {isSearchable && (
                <View style={styles.search}>
                    <DogSearchInput query={query} onChange={setQuery} />
                </View>
            )}
            <FlatList
                data={isSearchable ? searchDogs(dogs, query) : dogs}
                renderItem={({ item }) => <DogListItem dog={item} todayMillis={todayMillis} />}
                ListHeaderComponent={notices}
                ListHeaderComponentStyle={styles.notices}
                ListEmptyComponent={emptyState}
                ListFooterComponent={links}
                windowSize={RENDER_WINDOW_VIEWPORT_COUNT}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={[styles.content, { paddingBottom: bottomClearance }]}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
    notices: { gap: SPACING.md },
    content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
