import { getRootReference } from '../store/recordTypes.js';
import { diagnoseRefusal, rebaseWrite } from './refusedWrites.js';

/**
 * Stale, invalid and forbidden writes are all refused with one error code, so the handler reads the server's state
 * to tell them apart. It rewrites, removes or fails the item, or leaves it to be sent by the other route.
 */
export function createRefusalHandler({ store, remoteDatabase, itemSender, refreshAccess, clock }) {
    const { outbox, serverCopy, userId, deviceId } = store;

    async function adoptServerRecord(write) {
        const record = await remoteDatabase.fetchRecord(write);
        await serverCopy.applyServerRecords(write.type, write.parentId, record ? [record] : []);
        return record;
    }

    function fetchAccess(write) {
        const rootReference = getRootReference(write);
        return rootReference && refreshAccess(rootReference);
    }

    const diagnose = (write, access) => diagnoseRefusal(write, access, { userId, deviceId, nowMillis: clock.now() });

    async function handleRefusedCorrection({ sequence, writes }) {
        const failureReasons = [];
        for (const write of writes) {
            failureReasons.push(diagnose(write, await fetchAccess(write)));
        }
        const newSession = await adoptServerRecord(writes[0]);
        const oldSession = await adoptServerRecord(writes[1]);
        if (newSession) {
            await outbox.rewriteItem(sequence, []);
        } else if (oldSession?.deletedAt) {
            // Another phone deleted or corrected the session first, so this correction would count the run twice.
            await outbox.discardItems([sequence]);
        } else {
            await outbox.failItem(sequence, failureReasons.find((reason) => reason !== 'refused') ?? 'refused');
        }
    }

    async function handleRefusedWrite(item, wasDirect) {
        const [write] = item.writes;
        const access = await fetchAccess(write);
        if (access?.root && (await itemSender.isSentDirectly(item)) !== wasDirect) {
            return;
        }
        const serverRecord = access?.type === write.type ? access.root : await adoptServerRecord(write);
        const rebasedWrites = rebaseWrite(write, serverRecord, access?.root);
        await (rebasedWrites
            ? outbox.rewriteItem(item.sequence, rebasedWrites)
            : outbox.failItem(item.sequence, diagnose(write, access)));
    }

    return function handleRefusal(item, wasDirect) {
        return item.writes.length > 1 ? handleRefusedCorrection(item) : handleRefusedWrite(item, wasDirect);
    };
}
