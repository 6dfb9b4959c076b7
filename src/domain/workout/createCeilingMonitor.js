// A single stride can exceed the ceiling, so a warning needs a sustained excess.
const SUSTAINED_SEC = 2;
const REPEAT_INTERVAL_SEC = 15;

/** Decides when to warn about `speedCeilingMs`, which may be null. Times are on the session's clock. */
export function createCeilingMonitor(speedCeilingMs) {
    let excessStartSec = null;
    let lastWarningSec = -Infinity;

    return {
        /** Records a reading and returns whether to warn now. */
        addReading({ speedMs, elapsedSec }) {
            if (!isOverCeiling(speedMs, speedCeilingMs)) {
                excessStartSec = null;
                return false;
            }
            excessStartSec ??= elapsedSec;
            const isWarningDue =
                elapsedSec - excessStartSec >= SUSTAINED_SEC && elapsedSec - lastWarningSec >= REPEAT_INTERVAL_SEC;
            if (isWarningDue) {
                lastWarningSec = elapsedSec;
            }
            return isWarningDue;
        },
    };
}

export function isOverCeiling(speedMs, speedCeilingMs) {
    return speedCeilingMs !== null && speedMs > speedCeilingMs;
}
