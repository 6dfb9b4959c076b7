import { useNavigation } from '@react-navigation/native';
import { hasPermission } from '../../../functions/shared/roles.js';
import { useDog } from '../../hooks/useDog.js';
import EmptyState from '../ui/EmptyState.jsx';
import Screen from '../ui/Screen.jsx';

const RESTRICTION_BY_PERMISSION = {
    record: 'Only the owner, co-owners and trainers can do this.',
    edit: 'Only the owner and co-owners can change this.',
    manage: 'Only the owner can do this.',
};

/**
 * Renders `children(dog)` while the user has `permission` for the dog, and otherwise a screen that says why not.
 * Access can end while a screen is open: a share expires, or another phone deletes the dog.
 */
export default function DogAccessGuard({ dogId, permission = 'read', title, children }) {
    const navigation = useNavigation();
    const dog = useDog(dogId);
    if (dog && hasPermission(dog.role, permission)) return children(dog);

    return (
        <Screen title={title}>
            <EmptyState
                icon={dog ? 'lock-closed-outline' : 'paw-outline'}
                tone="neutral"
                title={dog ? 'You can’t change this' : 'This dog is no longer here'}
                message={
                    dog ? RESTRICTION_BY_PERMISSION[permission] : 'It was deleted, or your access to it has ended.'
                }
                actionLabel="Back to dogs"
                onAction={() => navigation.popTo('Tabs', { screen: 'Dogs' })}
            />
        </Screen>
    );
}
