import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext.jsx';
import { useToast } from '../context/ToastContext.jsx';

export function usePushToasts() {
    const { push } = useServices();
    const { showToast } = useToast();

    useEffect(
        () =>
            push.subscribe(({ title, body }) =>
                showToast({ message: [title, body].filter(Boolean).join('\n'), tone: 'primary' }),
            ),
        [push, showToast],
    );
}
