import { useRef, useState } from 'react';
import { useToast } from '../context/ToastContext.jsx';
import { describeError } from '../utils/describeError.js';

/**
 * Wraps an async `action` for a button. Returns `[runAction, isBusy]`: a second tap during a run is ignored,
 * and a rejection shows a toast, with the text that `getErrorMessage(error)` returns.
 */
export function useAction(action, getErrorMessage = describeError) {
    const { showToast } = useToast();
    const [isBusy, setIsBusy] = useState(false);
    const isRunningRef = useRef(false);

    async function runAction(...actionArguments) {
        if (isRunningRef.current) {
            return;
        }
        isRunningRef.current = true;
        setIsBusy(true);
        try {
            await action(...actionArguments);
        } catch (error) {
            showToast({ message: getErrorMessage(error), tone: 'danger' });
        } finally {
            isRunningRef.current = false;
            setIsBusy(false);
        }
    }

    return [runAction, isBusy];
}
