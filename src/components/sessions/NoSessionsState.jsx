import { useNavigation } from '@react-navigation/native';

import { hasPermission } from '../../../functions/shared/roles.js';
import EmptyState from '../ui/EmptyState.jsx';

/** The empty state of a screen that lists or charts the sessions of `dogs`. It leads to Train if the user may record. */
export default function NoSessionsState({ dogs, ...emptyStateProps }) {
    const navigation = useNavigation();
    const canRecord = dogs.some((dog) => hasPermission(dog.role, 'record'));

    return (
        <EmptyState
            actionLabel={canRecord ? 'Go to Train' : undefined}
            actionIcon="speedometer"
            onAction={() => navigation.popTo('Tabs', { screen: 'Train' })}
            {...emptyStateProps}
        />
    );
}
