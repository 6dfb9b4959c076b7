/**
 * Passes each recording that an earlier process left to `onRestore(header, checkpoint)`, and removes the
 * checkpoints of those that it had already saved or discarded. Resolves to the errors; what failed stays stored.
 */
export async function restoreCheckpoints({ checkpoints, store, isLive, onRestore }) {
    const errors = [];

    async function restoreCheckpoint(header) {
        const checkpoint = await checkpoints.readCheckpoint(header.id);
        // A timed run is more than its session, so its handler decides what is left to save.
        const isSaved = header.durationLimitSec === null && (await store.loadSamples(header.id)) !== null;
        if (isLive(header.id)) {
            return;
        }
        if (checkpoint?.samples.length > 0 && !isSaved) {
            onRestore(header, checkpoint);
        } else {
            await checkpoints.removeCheckpoint(header.id);
        }
    }

    try {
        for (const header of await checkpoints.readHeaders()) {
            await restoreCheckpoint(header).catch((error) => errors.push(error));
        }
    } catch (error) {
        errors.push(error);
    }
    return errors;
}
