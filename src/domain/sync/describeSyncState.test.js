import { describeSyncState } from './describeSyncState.js';

const SESSION_ITEM = { failureReason: null, writes: [{ type: 'session', operation: 'create' }] };
const DOG_ITEM = { failureReason: null, writes: [{ type: 'dog', operation: 'edit' }] };
const FIRST_SYNC = { dogCount: 3, completedDogCount: 1, sessionCount: 240 };

const describeStatus = (status) => describeSyncState({ items: [], isOnline: true, ...status });

test.each([
    ['synced', {}],
    ['synced', { areUploadsPaused: true }],
    ['syncing', { items: [DOG_ITEM] }],
    ['firstSync', { firstSync: FIRST_SYNC, isDownloading: true }],
    ['stalled', { firstSync: FIRST_SYNC, isDownloadStalled: true }],
    ['stalled', { items: [DOG_ITEM], isUploadStalled: true }],
    ['paused', { items: [DOG_ITEM], areUploadsPaused: true }],
    ['offline', { items: [DOG_ITEM], isOnline: false, areUploadsPaused: true }],
    ['failed', { items: [{ ...DOG_ITEM, failureReason: 'refused' }], isOnline: false }],
])('is %s for %j', (expectedName, status) => {
    expect(describeStatus(status).name).toBe(expectedName);
});

test.each([
    [[SESSION_ITEM], '1 session is saved on this phone and will upload later.'],
    [[SESSION_ITEM, DOG_ITEM], '2 changes are saved on this phone and will upload later.'],
])('counts what waits while offline: case %#', (items, expectedMessage) => {
    expect(describeStatus({ items, isOnline: false }).message).toBe(expectedMessage);
});

test('explains the missing dogs when the first sync cannot reach the server', () => {
    expect(describeStatus({ firstSync: FIRST_SYNC, isDownloadStalled: true }).message).toContain('will appear once');
});

test('states the progress of the first sync', () => {
    expect(describeStatus({ firstSync: FIRST_SYNC }).message).toContain('1 of 3 dogs, 240 sessions so far');
});
