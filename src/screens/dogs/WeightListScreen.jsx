import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { hasPermission } from '../../../functions/shared/roles.js';
import DogAccessGuard from '../../components/dogs/DogAccessGuard.jsx';
import WeightRow from '../../components/dogs/WeightRow.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ErrorState from '../../components/ui/ErrorState.jsx';
import LoadingState from '../../components/ui/LoadingState.jsx';
import Screen from '../../components/ui/Screen.jsx';
import TextButton from '../../components/ui/TextButton.jsx';
import { SPACING } from '../../constants/theme.js';
import { sortWeightEntries } from '../../domain/dog/weightEntries.js';
import { useBottomClearance } from '../../hooks/useBottomClearance.js';
import { useRecords } from '../../hooks/useRecords.js';

const TITLE = 'Weights';

function WeightList({ dog }) {
    const navigation = useNavigation();
    const bottomClearance = useBottomClearance();
    const { status, records, retry } = useRecords('weightEntry', dog.id);
    const entries = sortWeightEntries(records).reverse();
    const canEdit = hasPermission(dog.role, 'edit');
    const openEditor = (weightEntryId) => navigation.navigate('WeightEditor', { dogId: dog.id, weightEntryId });

    const placeholderByStatus = {
        loading: <LoadingState />,
        error: <ErrorState onRetry={retry} />,
        ready: <EmptyState icon="scale-outline" title="No weights yet" message="Each weight you add shows up here." />,
    };

    return (
        <Screen
            title={TITLE}
            subtitle={dog.name}
            isScrollable={false}
            headerRight={
                canEdit && (
                    <TextButton label="Add" accessibilityLabel="Add weight" icon="add" onPress={() => openEditor()} />
                )
            }
        >
            <FlatList
                data={entries}
                renderItem={({ item, index }) => (
                    <WeightRow
                        entry={item}
                        previousEntry={entries[index + 1]}
                        onPress={canEdit ? () => openEditor(item.id) : undefined}
                    />
                )}
                ListEmptyComponent={placeholderByStatus[status]}
                contentContainerStyle={[styles.content, { paddingBottom: bottomClearance }]}
            />
        </Screen>
    );
}

export default function WeightListScreen({ route }) {
    return (
        <DogAccessGuard dogId={route.params.dogId} title={TITLE}>
            {(dog) => <WeightList dog={dog} />}
        </DogAccessGuard>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
