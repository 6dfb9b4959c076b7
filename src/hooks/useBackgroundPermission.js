import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { useAction } from './useAction.js';
import { useObservable } from './useObservable.js';

/**
 * Drives the explanation of the keep-alive permission, and records that the user has seen it.
 * `onAnswered` is called once: after the system's prompt, or when the permission was granted in the settings.
 */
export function useBackgroundPermission(onAnswered) {
    const { keepAlive, appState, systemSettings, crashReporter } = useAdapters();
    const { recording, store } = useServices();
    const { isActive } = useObservable(appState);
    const [isBlocked, setIsBlocked] = useState(false);

    useEffect(() => {
        store.preferences.update({ hasSeenBackgroundExplanation: true }).catch(crashReporter.reportError);
    }, [store, crashReporter]);

    const handlePermission = useEffectEvent((permission) => {
        if (isBlocked && permission === 'granted') {
            onAnswered();
        }
        setIsBlocked(permission === 'blocked');
    });

    useEffect(() => {
        if (isActive) {
            keepAlive.getPermission().then((permission) => handlePermission(permission), crashReporter.reportError);
        }
    }, [keepAlive, crashReporter, isActive]);

    const [requestPermission, isRequesting] = useAction(async () => {
        if (isBlocked) {
            await systemSettings.open();
            return;
        }
        await keepAlive.requestPermission();
        recording.retryKeepAlive();
        onAnswered();
    });

    return { isBlocked, requestPermission, isRequesting };
}
