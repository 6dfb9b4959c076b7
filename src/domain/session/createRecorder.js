import { createDistanceTracker } from '../sensor/createDistanceTracker.js';
import { createTimeline } from '../sensor/createTimeline.js';
import { MAX_LAG_SEC } from '../sensor/measureStep.js';
import { createFirstStepDetector } from './createFirstStepDetector.js';
import { appendTail, createSampler } from './createSampler.js';
import { createTimedRunRules } from './createTimedRunRules.js';
import { createTrainingRules } from './createTrainingRules.js';
import { MAX_SESSION_SEC, SENSOR_LOST_SEC } from './recordingLimits.js';

/**
 * Turns sensor events into one sample per active second. It has no timer: results derive from the events' timestamps.
 *
 * @param durationLimitSec Makes it a timed run of exactly that many samples.
 * @param restoredSamples The samples of an earlier process. With any, the recorder starts paused.
 */
export function createRecorder({ rollerDiameterMm, durationLimitSec = null, restoredSamples = [] }) {
    const timeline = createTimeline();
    const tracker = createDistanceTracker({ rollerDiameterMm, timeline, onMotion: addMotion });
    const sampler = createSampler({
        initialSamples: restoredSamples,
        maxSampleCount: durationLimitSec ?? MAX_SESSION_SEC,
    });
    const firstStepDetector = createFirstStepDetector();
    const link = { isConnected: true, silentSinceSec: 0, lastPacketSec: 0 };
    let hasStarted = restoredSamples.length > 0;
    let startedAt = null;
    let finalSamples = null;
    const rules =
        durationLimitSec === null
            ? createTrainingRules({ timeline, tracker, sampler, isRestored: hasStarted })
            : createTimedRunRules({ timeline, tracker, sampler, link, durationLimitSec });

    function addMotion(motion) {
        if (hasStarted) {
            rules.addMotion(motion);
            return;
        }
        const firstMotions = rules.isArmedFor(motion) ? firstStepDetector.addMotion(motion) : null;
        if (firstMotions) {
            hasStarted = true;
            startedAt = timeline.toEpochMillis(firstMotions[0].startSec);
            rules.start(firstMotions[0].startSec);
            firstMotions.forEach(rules.addMotion);
        }
    }

    const handlersByType = {
        packet({ bytes }) {
            if (tracker.addPacket(bytes)) {
                link.isConnected = true;
                link.lastPacketSec = timeline.getNowSec();
                link.silentSinceSec = link.lastPacketSec;
            }
        },
        connect() {
            link.isConnected = true;
            link.silentSinceSec = timeline.getNowSec();
        },
        disconnect() {
            link.isConnected = false;
            tracker.markDisconnect();
        },
        pause: () => hasStarted && rules.pause(),
        resume: () => hasStarted && rules.resume(),
        tick() {},
        finish,
    };

    /** @param event { type, atMillis, monotonicMillis?, bytes? }, where type is a key of handlersByType. */
    function handleEvent(event) {
        if (finalSamples) {
            return;
        }
        const previousSec = timeline.getNowSec() + timeline.getLeadSec();
        timeline.advance(event);
        // After the app was suspended, a timer can fire before the packets that were queued meanwhile.
        const isLate = timeline.getNowSec() + timeline.getLeadSec() - previousSec > MAX_LAG_SEC;
        rules.prepareEvent();
        handlersByType[event.type](event);
        if (hasStarted && !finalSamples && rules.completeEvent({ isLate }).isComplete) {
            finish();
        }
    }

    function finish() {
        tracker.flush();
        const tail = sampler.getTail(hasStarted ? rules.getFinalSec() : 0);
        finalSamples = appendTail(sampler.getSamples(), tail);
    }

    function getStatus() {
        if (finalSamples) {
            return 'finished';
        }
        return hasStarted ? rules.getStatus() : rules.getStatusBeforeStart();
    }

    function getState() {
        const isSensorLost = timeline.getNowSec() - link.lastPacketSec >= SENSOR_LOST_SEC;
        return {
            status: getStatus(),
            startedAt,
            elapsedSec: finalSamples?.length ?? rules.getElapsedSec(),
            distanceM: sampler.getDistanceM(),
            topMs: sampler.getTopMs(),
            // Without a link the speed is unknown, unless the roller was last seen at rest.
            speedMs: isSensorLost || (!link.isConnected && tracker.isLostInMotion()) ? null : tracker.getSpeedMs(),
            isSensorLost,
            isLostInMotion: tracker.isLostInMotion(),
            isCadenceOnly: tracker.isCadenceOnly(),
            ...rules.getDetails(),
        };
    }

    return {
        handleEvent,
        getState,
        /** The settled samples, which only grow; after 'finish', all samples. */
        getSamples: () => finalSamples ?? sampler.getSamples(),
        /** What follows getSamples() if the recording ends now; see appendTail. */
        getTail: () => (finalSamples ? { distanceMm: 0, durationSec: 0 } : sampler.getTail(rules.getElapsedSec())),
    };
}
