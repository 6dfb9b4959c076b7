import { getEventTreadmill, getTreadmillFields } from '../../domain/competition/eventTreadmill.js';
import { createReasonError } from '../../utils/createReasonError.js';
import { createEntrantActions } from './createEntrantActions.js';
import { createEventLoader } from './createEventLoader.js';
import { createRunActions } from './createRunActions.js';

/** Every change to a competition goes through this service, which refuses it unless this phone holds the lock. */
export function createCompetitionService({ store, sync, recording, callFunction, clock, createId }) {
    const { loadEvent, loadHeldEvent } = createEventLoader(store);
    const runActions = createRunActions({ store, recording, clock, loadEvent, loadHeldEvent });
    // A code is single-use, and the server recognizes a retry only by its requestId.
    const requestIdByCode = new Map();

    async function updateCompetition(id, changes) {
        const { competition, isFormatFixed } = await loadHeldEvent(id);
        const isFormatChanged = ['runSec', 'metric'].some(
            (field) => field in changes && changes[field] !== competition[field],
        );
        if (isFormatChanged && (isFormatFixed || runActions.findRecordingId(id))) {
            throw createReasonError(
                'format-fixed',
                `runSec and metric of ${id} are fixed by its first run or a takeover`,
            );
        }
        await store.saveRecord('competition', { id }, changes);
    }

    // The outbox uploads in order, so the event is complete on the server once its last waiting write is.
    async function waitForEventUpload(competitionId) {
        await sync.waitForUpload('competition', competitionId);
        const lastWrite = store.outbox
            .getSnapshot()
            .items.filter((item) => !item.failureReason)
            .flatMap((item) => item.writes)
            .findLast((write) => write.parentId === competitionId);
        if (lastWrite) {
            await sync.waitForUpload(lastWrite.type, lastWrite.id);
        }
    }

    async function takeLock(request) {
        const { competitionId } = await callFunction('takeCompetitionLock', { ...request, deviceId: store.deviceId });
        await sync.downloadCompetition(competitionId);
        return competitionId;
    }

    return {
        ...createEntrantActions({ store, loadHeldEvent, findRecordingId: runActions.findRecordingId, createId }),
        ...runActions,
        updateCompetition,

        /** Resolves to the new competition. `fields` are name, date, runSec, metric and the treadmill's fields. */
        createCompetition: (fields) => store.saveRecord('competition', { id: createId() }, fields),

        async finishCompetition(id) {
            await updateCompetition(id, { status: 'done' });
            await runActions.discardRun(id);
        },

        reopenCompetition: (id) => updateCompetition(id, { status: 'running' }),

        async deleteCompetition(id) {
            await runActions.discardRun(id);
            await store.deleteRecord('competition', { id });
        },

        /** Resolves to `{ code, expiresAt }`. Needs a connection. */
        async createContinueCode(id) {
            const { competition } = await loadHeldEvent(id);
            // Another account cannot read the treadmill, so a draft takes over its current calibration first.
            const treadmill = getEventTreadmill(competition, await store.loadRecords('treadmill'));
            await updateCompetition(id, getTreadmillFields(treadmill));
            await waitForEventUpload(id);
            return callFunction('createContinueCode', { competitionId: id });
        },

        /** Moves the lock to this phone and downloads the event. Resolves to the competition's id. */
        async takeLockByCode(code) {
            if (!requestIdByCode.has(code)) {
                requestIdByCode.set(code, createId());
            }
            const competitionId = await takeLock({ code, requestId: requestIdByCode.get(code) });
            requestIdByCode.delete(code);
            return competitionId;
        },

        /** Like `takeLockByCode`, for the owner and for an account that has held the lock before. */
        takeLockById: (competitionId) => takeLock({ competitionId }),
    };
}
