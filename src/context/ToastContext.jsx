import { createContext, useContext, useMemo } from 'react';
import { createObservable } from '../utils/createObservable.js';

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
    const toast = useMemo(() => {
        const current = createObservable(null);
        return {
            current,
            showToast: ({ message, tone = 'success' }) => current.setSnapshot({ message, tone }),
            hideToast: () => current.setSnapshot(null),
        };
    }, []);

    return <ToastContext value={toast}>{children}</ToastContext>;
}

export function useToast() {
    return useContext(ToastContext);
}
