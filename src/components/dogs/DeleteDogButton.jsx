import { useNavigation } from '@react-navigation/native';
import { useDialog } from '../../context/DialogContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import Button from '../ui/Button.jsx';

function isRecordingDog(recording, dogId) {
    const { sessionIds, timedRunIds } = recording.getSnapshot();
    return [...sessionIds, ...timedRunIds].some((id) => recording.getRecording(id).getSnapshot().dog?.id === dogId);
}

export default function DeleteDogButton({ dog, onDeleted }) {
    const navigation = useNavigation();
    const { recording, store } = useServices();
    const { confirm } = useDialog();
    const { showToast } = useToast();

    const [deleteDog] = useAction(async () => {
        if (isRecordingDog(recording, dog.id)) {
            showToast({ message: `Finish or discard ${dog.name}’s live session first.`, tone: 'warning' });
            return;
        }
        const isConfirmed = await confirm({
            icon: 'trash-outline',
            tone: 'danger',
            title: `Delete ${dog.name}?`,
            message: 'The profile and all its sessions and weights are deleted for good, for everyone who shares it.',
            confirmLabel: 'Delete',
        });
        if (!isConfirmed) return;

        await store.deleteRecord('dog', { id: dog.id });
        onDeleted();
        navigation.popToTop();
        showToast({ message: `${dog.name} was deleted.` });
    });

    return <Button label="Delete dog" icon="trash-outline" variant="dangerOutline" onPress={deleteDog} />;
}
