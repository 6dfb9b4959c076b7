import { useDialog } from '../context/DialogContext.jsx';

/** Returns `confirmTakeover()`, which resolves to whether the user accepts the consequences of moving the lock. */
export function useTakeoverConfirmation() {
    const { confirm } = useDialog();

    return () =>
        confirm({
            icon: 'swap-horizontal',
            tone: 'warning',
            title: 'Continue on this phone?',
            message:
                'The other phone becomes read-only. Runs that it hasn’t uploaded yet will arrive later, so check with it before you run those dogs again.',
            confirmLabel: 'Take over',
        });
}
