import { useDialog } from '../../context/DialogContext.jsx';
import { useObservable } from '../../hooks/useObservable.js';
import Dialog from './Dialog.jsx';

/** Shows the dialog that `useDialog().confirm` requested. */
export default function DialogHost() {
    const request = useObservable(useDialog().request);

    if (!request) {
        return null;
    }
    return (
        <Dialog {...request.options} onConfirm={() => request.settle(true)} onCancel={() => request.settle(false)} />
    );
}
