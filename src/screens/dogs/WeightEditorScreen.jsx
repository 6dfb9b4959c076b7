import DogAccessGuard from '../../components/dogs/DogAccessGuard.jsx';
import WeightForm from '../../components/dogs/WeightForm.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ErrorState from '../../components/ui/ErrorState.jsx';
import LoadingState from '../../components/ui/LoadingState.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { sortWeightEntries } from '../../domain/dog/weightEntries.js';
import { useRecords } from '../../hooks/useRecords.js';

function WeightEditor({ dog, weightEntryId, date }) {
    const { status, records, retry } = useRecords('weightEntry', dog.id);
    const entry = records.find((record) => record.id === weightEntryId) ?? null;

    if (status === 'ready' && (entry || !weightEntryId)) {
        return (
            <WeightForm dog={dog} entry={entry} latestEntry={sortWeightEntries(records).at(-1)} initialDate={date} />
        );
    }
    return (
        <Screen title="Weight" subtitle={dog.name}>
            {status === 'loading' && <LoadingState />}
            {status === 'error' && <ErrorState onRetry={retry} />}
            {status === 'ready' && (
                <EmptyState
                    icon="scale-outline"
                    tone="neutral"
                    title="This weight was deleted"
                    message="Go back to see the other weights."
                />
            )}
        </Screen>
    );
}

export default function WeightEditorScreen({ route }) {
    const { dogId, weightEntryId, date } = route.params;

    return (
        <DogAccessGuard dogId={dogId} permission="edit" title="Weight">
            {(dog) => <WeightEditor dog={dog} weightEntryId={weightEntryId} date={date} />}
        </DogAccessGuard>
    );
}
