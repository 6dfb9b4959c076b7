import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialog } from '../context/DialogContext.jsx';

/** Asks before the screen closes while `hasUnsavedChanges`. Call the returned `allowLeave` after a save or delete. */
export function useLeaveGuard(hasUnsavedChanges) {
    const navigation = useNavigation();
    const { confirm } = useDialog();
    const isLeaveAllowedRef = useRef(false);

    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        const isConfirmed =
            isLeaveAllowedRef.current ||
            (await confirm({
                icon: 'create-outline',
                tone: 'danger',
                title: 'Discard your changes?',
                message: 'What you changed here hasn’t been saved.',
                confirmLabel: 'Discard',
                cancelLabel: 'Keep editing',
            }));
        if (isConfirmed) {
            navigation.dispatch(data.action);
        }
    });

    return function allowLeave() {
        isLeaveAllowedRef.current = true;
    };
}
