import DogAccessGuard from '../../components/dogs/DogAccessGuard.jsx';
import DogForm from '../../components/dogs/DogForm.jsx';
import LoadingState from '../../components/ui/LoadingState.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useDogPhoto } from '../../hooks/useDogPhoto.js';

const TITLE = 'Edit dog';

function StoredDogForm({ dog }) {
    const { isLoading, jpeg } = useDogPhoto(dog);
    if (isLoading) {
        return (
            <Screen title={TITLE} subtitle={dog.name}>
                <LoadingState />
            </Screen>
        );
    }
    return <DogForm dog={dog} photoJpeg={jpeg} />;
}

export default function DogEditorScreen({ route }) {
    const dogId = route.params?.dogId;
    if (!dogId) return <DogForm dog={null} photoJpeg={null} />;

    return (
        <DogAccessGuard dogId={dogId} permission="edit" title={TITLE}>
            {(dog) => <StoredDogForm dog={dog} />}
        </DogAccessGuard>
    );
}
