import { useDialog } from '../context/DialogContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { useToast } from '../context/ToastContext.jsx';
import { describeError } from '../utils/describeError.js';

/** Returns `leaveDog(dog)`, which asks for confirmation, shows any error, and resolves whether the user left. */
export function useLeaveDog() {
    const { sharing, store } = useServices();
    const { confirm } = useDialog();
    const { showToast } = useToast();

    return async function leaveDog(dog) {
        const hasUnsentRecords = store.listUnsentRecords().some(({ id, parentId }) => [id, parentId].includes(dog.id));
        const isConfirmed = await confirm({
            icon: 'exit-outline',
            tone: 'danger',
            title: `Leave ${dog.name}?`,
            message: hasUnsentRecords
                ? 'Some of your changes haven’t uploaded yet, and if you leave now the owner won’t get them.'
                : 'You lose access to the profile and its sessions until the owner invites you again.',
            confirmLabel: 'Leave',
        });
        if (!isConfirmed) {
            return false;
        }
        try {
            await sharing.leaveDog(dog.id);
        } catch (error) {
            showToast({ message: describeError(error), tone: 'danger' });
            return false;
        }
        showToast({ message: `You left ${dog.name}.`, tone: 'success' });
        return true;
    };
}
