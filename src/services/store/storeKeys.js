import { RECORD_TYPES } from './recordTypes.js';

// Key names, relative to the account's prefix. Everything that belongs to one dog or competition shares a prefix.

export const ERASURE_MARKER_KEY = 'erasing';
export const LAST_SYNC_KEY = 'lastSyncedAt';
export const PREFERENCES_KEY = 'preferences';
export const OUTBOX_INDEX_KEY = 'outbox/index';

export const getOutboxItemKey = (sequence) => `outbox/items/${sequence}`;

export const getParentPrefix = (parentType, parentId) => `${parentType}s/${parentId}/`;

function getCollectionPrefix(type, parentId) {
    const { parentType } = RECORD_TYPES[type];
    return parentType ? getParentPrefix(parentType, parentId) : '';
}

export const getTableKey = (type, parentId) => `${getCollectionPrefix(type, parentId)}records/${type}`;
export const getCursorKey = (type, parentId) => `${getCollectionPrefix(type, parentId)}cursors/${type}`;

export const getSessionIndexKey = (dogId) => `${getTableKey('session', dogId)}/index`;
export const getSessionMonthKey = (dogId, monthKey) => `${getTableKey('session', dogId)}/${monthKey}`;
export const getSamplesKey = (sessionId) => `samples/${sessionId}`;
