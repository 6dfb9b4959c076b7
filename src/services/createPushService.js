import { createObservable } from '../utils/createObservable.js';

/**
 * Starts a download for each push message, and is an observable of the latest one.
 *
 * `pushGateway` is null in a build without a push vendor. A `PushGateway` has `register()`, which resolves once the
 * phone can receive messages, and `onMessage(listener)`, which returns an unsubscribe function; a message is `{ title, body }`.
 */
export function createPushService({ pushGateway, sync, crashReporter }) {
    const latestMessage = createObservable(null);

    const unsubscribe = pushGateway?.onMessage((message) => {
        latestMessage.setSnapshot({ ...message });
        // A download that fails is repeated by the sync service, and shown on the sync screen.
        sync.download().catch(() => {});
    });
    pushGateway?.register().catch(crashReporter.reportError);

    return {
        subscribe: latestMessage.subscribe,
        getSnapshot: latestMessage.getSnapshot,
        dispose: () => unsubscribe?.(),
    };
}
