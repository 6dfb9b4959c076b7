import { useState } from 'react';

import DogAccessGuard from '../../components/dogs/DogAccessGuard.jsx';
import HandoverOffer from '../../components/sharing/HandoverOffer.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useDog } from '../../hooks/useDog.js';

export default function HandoverScreen({ navigation, route }) {
    const { dogId } = route.params;
    const currentDog = useDog(dogId);
    const [initialRole] = useState(currentDog?.role);

    if (initialRole === 'owner' && currentDog?.role === 'coowner') {
        return (
            <Screen title="Hand over" subtitle={currentDog.name}>
                <EmptyState
                    icon="checkmark"
                    tone="success"
                    title={`${currentDog.name} has a new owner`}
                    message="The code was claimed. You’re now a co-owner, and can leave from the profile."
                    actionLabel="Done"
                    onAction={() => navigation.goBack()}
                />
            </Screen>
        );
    }
    return (
        <DogAccessGuard dogId={dogId} permission="manage" title="Hand over">
            {(dog) => <HandoverOffer dog={dog} />}
        </DogAccessGuard>
    );
}
