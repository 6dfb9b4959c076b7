import { createContext, useContext, useMemo } from 'react';
import { createObservable } from '../utils/createObservable.js';

const DialogContext = createContext(null);

export function DialogProvider({ children }) {
    const dialog = useMemo(() => {
        const request = createObservable(null);

        /** Shows `Dialog` with `options` as its props. Resolves to true when the user confirms. */
        function confirm(options) {
            request.getSnapshot()?.settle(false);
            return new Promise((resolve) => {
                function settle(isConfirmed) {
                    request.setSnapshot(null);
                    resolve(isConfirmed);
                }
                request.setSnapshot({ options, settle });
            });
        }

        return { request, confirm };
    }, []);

    return <DialogContext value={dialog}>{children}</DialogContext>;
}

export function useDialog() {
    return useContext(DialogContext);
}
