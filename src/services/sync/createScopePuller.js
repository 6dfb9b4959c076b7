import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { advanceCursor, getStartTime } from './downloadCursor.js';

/** Returns `pullScope(scope, onPage)`, which downloads a collection's changes page by page, after its cursor. */
export function createScopePuller({ store, remoteDatabase, clock, onUnsettledCursor }) {
    const { serverCopy } = store;
    const queuesByScope = new Map();

    async function pullPages(scope, onPage) {
        const { type, parentId = null, parentUpdatedAt } = scope;
        const pullStartedAt = clock.now();
        let previousCursor = await serverCopy.readCursor(type, parentId);
        let pageStart = getStartTime(previousCursor);
        do {
            const { records, lastWriteTime, nextPageStart } = await remoteDatabase.fetchPage(scope, pageStart);
            const isLastPage = !nextPageStart;
            const cursor = {
                ...advanceCursor(previousCursor, { lastWriteTime, isLastPage, pullStartedAt, nowMillis: clock.now() }),
                ...(isLastPage && parentUpdatedAt && { parentUpdatedAt }),
            };
            if (!(await serverCopy.applyServerPage(scope, { records, previousCursor, cursor }))) {
                return;
            }
            onPage?.(records.length);
            previousCursor = cursor;
            pageStart = nextPageStart;
        } while (pageStart);

        if (!previousCursor.isSettled) {
            onUnsettledCursor();
        }
    }

    return function pullScope(scope, onPage) {
        const scopeKey = `${scope.type}/${scope.parentId}`;
        if (!queuesByScope.has(scopeKey)) {
            queuesByScope.set(scopeKey, createSerialQueue());
        }
        return queuesByScope.get(scopeKey)(() => pullPages(scope, onPage));
    };
}
