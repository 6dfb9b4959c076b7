import { useNavigation } from '@react-navigation/native';
import EmptyState from '../ui/EmptyState.jsx';
import Screen from '../ui/Screen.jsx';

export default function NoLiveSessions() {
    const navigation = useNavigation();

    return (
        <Screen title="Live sessions" backIcon="chevron-down">
            <EmptyState
                icon="speedometer-outline"
                title="Nothing is recording"
                message="Choose a dog and a treadmill on Train, then tap Start session."
                actionLabel="Go to Train"
                onAction={() => navigation.navigate('Tabs', { screen: 'Train' }, { pop: true })}
            />
        </Screen>
    );
}
