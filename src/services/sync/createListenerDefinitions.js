import { getStartTime } from './downloadCursor.js';

/**
 * Defines the live listeners, in the form that the subscription pool takes. A listener does not report lost access,
 * so each signature depends on the local dog, share or competition, and a purge ends the listener.
 */
export function createListenerDefinitions({ store, remoteDatabase, dogs, competitions, onDogsChanged, onDeleted }) {
    const { serverCopy, userId } = store;

    function isOnServer(type, id) {
        const isCreate = (write) => write.type === type && write.id === id && write.operation === 'create';
        const { items } = store.outbox.getSnapshot();
        return Boolean(store.findLoadedRecord(type, id)) && !items.some((item) => item.writes.some(isCreate));
    }

    /** Only a pull moves a cursor. Without one, the listener would load the whole collection at once. */
    async function listenFromCursor(scope, { addListener, onError }) {
        const cursor = await serverCopy.readCursor(scope.type, scope.parentId);
        const onRecords = (records) =>
            serverCopy.applyServerRecords(scope.type, scope.parentId, records).catch(onError);
        if (cursor) {
            addListener(() => remoteDatabase.listenToChanges(scope, getStartTime(cursor), onRecords, onError));
        }
    }

    return {
        // A definition of its own, because the marker makes the rules end every other listener with an error.
        defineDeletionListener: () => ({
            getSignature: () => userId,
            start({ addListener, onError }) {
                const marker = { type: 'deletedAccount', id: userId };
                addListener(() => remoteDatabase.listenToRecord(marker, (exists) => exists && onDeleted(), onError));
            },
        }),

        defineDogListListeners: () => ({
            getSignature: () => userId,
            start({ addListener, onError }) {
                addListener(() => remoteDatabase.listenToScope({ type: 'dog' }, onDogsChanged, onError));
                addListener(() => remoteDatabase.listenToScope({ type: 'share' }, onDogsChanged, onError));
            },
        }),

        defineDogListeners: (dogId) => ({
            getSignature() {
                const scope = isOnServer('dog', dogId) && dogs.getSessionScope(dogId);
                return scope ? `hideBeforeAt=${scope.hideBeforeAt}` : null;
            },
            async start(listeners) {
                await dogs.refreshDog(dogId);
                await dogs.pullDogContent(dogId);
                const scope = dogs.getSessionScope(dogId);
                await (scope && listenFromCursor(scope, listeners));
            },
        }),

        defineCompetitionListeners: (id) => ({
            getSignature: () => (isOnServer('competition', id) ? id : null),
            async start({ addListener, onError }) {
                const refresh = () => competitions.refreshCompetition(id).catch(onError);
                // A deletion can end a listener with an error before any of them reports it.
                const refreshAfterError = (error) => refresh().then(() => onError(error));
                await competitions.pullCompetition(id);
                for (const type of ['competition', 'competitionLock']) {
                    addListener(() => remoteDatabase.listenToRecord({ type, id }, refresh, refreshAfterError));
                }
                for (const type of ['entrant', 'run']) {
                    await listenFromCursor({ type, parentId: id }, { addListener, onError: refreshAfterError });
                }
            },
        }),
    };
}
