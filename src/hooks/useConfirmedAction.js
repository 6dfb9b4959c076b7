import { useDialog } from '../context/DialogContext.jsx';
import { useAction } from './useAction.js';

/** Like `useAction`, but `action` runs, and `isBusy` is true, only after the user has confirmed `dialog`. */
export function useConfirmedAction(dialog, action, getErrorMessage) {
    const { confirm } = useDialog();
    const [runAction, isBusy] = useAction(action, getErrorMessage);

    async function confirmAction() {
        if (await confirm(dialog)) {
            await runAction();
        }
    }

    return [confirmAction, isBusy];
}
