import TreadmillCard from '../../components/treadmills/TreadmillCard.jsx';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ErrorState from '../../components/ui/ErrorState.jsx';
import LoadingState from '../../components/ui/LoadingState.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useTreadmills } from '../../hooks/useTreadmills.js';

export default function TreadmillListScreen({ navigation }) {
    const { status, treadmills, retry } = useTreadmills();
    const addTreadmill = () => navigation.navigate('TreadmillEditor');

    return (
        <Screen
            title="Treadmills"
            footer={treadmills.length > 0 && <Button label="Add a treadmill" icon="add" onPress={addTreadmill} />}
        >
            {status === 'loading' && <LoadingState />}
            {status === 'error' && <ErrorState onRetry={retry} />}
            {status === 'ready' && treadmills.length === 0 && (
                <EmptyState
                    icon="speedometer-outline"
                    title="No treadmills yet"
                    message="Add one, pair the speed sensor on its roller, and every run is measured."
                    actionLabel="Add a treadmill"
                    actionIcon="add"
                    onAction={addTreadmill}
                />
            )}
            {treadmills.map((treadmill) => (
                <TreadmillCard key={treadmill.id} treadmill={treadmill} />
            ))}
        </Screen>
    );
}
