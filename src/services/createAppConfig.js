import { doc, onSnapshot } from 'firebase/firestore';
import { isVersionOlder } from '../domain/account/version.js';
import { createObservable } from '../utils/createObservable.js';

const RETRY_DELAY_MILLIS = 30_000;

/**
 * Follows `config/app` as `{ isLoaded, isUpdateRequired, uploadsEnabled }`. `isLoaded` turns true at the server's first
 * answer. The last known minimum version is kept on the phone, so that it also holds in an offline launch.
 */
export function createAppConfig({ firestore, devicePreferences, appInfo, clock, crashReporter }) {
    const config = createObservable({ isLoaded: false, isUpdateRequired: false, uploadsEnabled: true });
    let stopListening = null;

    function applyMinimumVersion() {
        const { minimumAppVersion } = devicePreferences.getSnapshot();
        config.updateSnapshot({ isUpdateRequired: isVersionOlder(appInfo.version, minimumAppVersion) });
    }

    function applySnapshot(snapshot) {
        if (snapshot.metadata.fromCache) {
            return;
        }
        const { minimumAppVersion = null, uploadsEnabled } = snapshot.data() ?? {};
        if (minimumAppVersion !== devicePreferences.getSnapshot().minimumAppVersion) {
            devicePreferences.update({ minimumAppVersion }).catch(crashReporter.reportError);
        }
        applyMinimumVersion();
        config.updateSnapshot({ isLoaded: true, uploadsEnabled: uploadsEnabled !== false });
    }

    function start() {
        applyMinimumVersion();
        // A listener ends at its first error, and uploads wait for this document.
        stopListening = onSnapshot(
            doc(firestore, 'config/app'),
            { includeMetadataChanges: true },
            applySnapshot,
            () => {
                stopListening = clock.setTimer(start, RETRY_DELAY_MILLIS);
            },
        );
    }

    return { subscribe: config.subscribe, getSnapshot: config.getSnapshot, start, dispose: () => stopListening?.() };
}
