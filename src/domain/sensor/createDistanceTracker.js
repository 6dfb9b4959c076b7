import { createLiveSpeed } from './createLiveSpeed.js';
import { createReadingFilter } from './createReadingFilter.js';
import { getCircumferenceM } from './getCircumferenceM.js';
import { locateMotion } from './locateMotion.js';
import { REST_THRESHOLD_SEC } from './measureStep.js';
import { parseCscPacket } from './parseCscPacket.js';
import { MAX_PLAUSIBLE_MS, MIN_MOVING_MS } from './speedLimits.js';

// Motion begins before its first event, so the end of a standstill stays open for this long.
const OPEN_STANDSTILL_SEC = 3;
// A phone reports a dropped link only after the link's supervision timeout.
const MAX_DISCONNECT_DELAY_SEC = 8;
// A combined sensor may interleave packets without wheel data.
const CADENCE_ONLY_PACKET_COUNT = 3;

/**
 * Tracks a roller's distance over sensor time.
 *
 * @param onMotion Receives { startSec, endSec, distanceM, isEstimated, isAfterRest } on the timeline, in order
 *     and without overlap. The roller stood still between two of them.
 */
export function createDistanceTracker({ rollerDiameterMm, timeline, onMotion }) {
    const circumferenceM = getCircumferenceM(rollerDiameterMm);
    const slowestRevolutionSec = circumferenceM / MIN_MOVING_MS;
    const filter = createReadingFilter({ circumferenceM, timeline, onStep: addStep });
    const liveSpeed = createLiveSpeed();
    let motionEndSec = -Infinity;
    let revolutionCount = 0;
    let crankPacketCount = 0;
    let wasLostInMotion = false;
    let hasSeenRepeat = false;

    const getLatestReading = () => filter.getHeld()?.reading ?? filter.getBaseline();
    const getSettledAfter = (reading) => Math.max(motionEndSec, reading.stillUntilSec - OPEN_STANDSTILL_SEC);

    function addPacket(bytes) {
        const packet = parseCscPacket(bytes);
        if (packet?.wheel) {
            crankPacketCount = 0;
            addWheelData(packet.wheel);
        } else if (packet?.hasCrankData) {
            crankPacketCount += 1;
        }
        return Boolean(packet?.wheel);
    }

    function addWheelData(wheel) {
        const isRepeat = wheel.revolutionCount === getLatestReading()?.revolutionCount;
        hasSeenRepeat ||= isRepeat;
        liveSpeed.expireSteps(timeline.getNowSec());
        filter.addReading(wheel);
        if (!isRepeat) {
            const heldStep = filter.getHeld()?.step;
            const isDisplayable = heldStep?.isPlausible && heldStep.hasSensorTime;
            liveSpeed.markEvent(timeline.getNowSec(), isDisplayable ? heldStep : null);
        }
    }

    function addStep(confirmed) {
        const { from, to, step } = confirmed;
        if (step) {
            const { durationSec, ...origin } = locateMotion(confirmed, { wasLostInMotion });
            const startSec = Math.max(to.eventSec - durationSec, getSettledAfter(from));
            motionEndSec = Math.max(to.eventSec, startSec + step.distanceM / MAX_PLAUSIBLE_MS);
            revolutionCount += step.revolutionCount;
            liveSpeed.addStep(step);
            onMotion({ startSec, endSec: motionEndSec, distanceM: step.distanceM, ...origin });
        }
        wasLostInMotion = false;
    }

    /** Returns the time up to which the roller is known to have rested since its last event, or null. */
    function getRestingUntilSec() {
        const baseline = filter.getBaseline();
        const isResting = baseline && baseline.stillUntilSec - baseline.eventSec >= REST_THRESHOLD_SEC;
        return isResting ? baseline.stillUntilSec : null;
    }

    /** Whether repeats show that the current revolution is too slow to be motion. */
    function isBelowMovingSpeed() {
        const latest = getLatestReading();
        return latest !== null && latest.restSec - latest.arrivalSec >= slowestRevolutionSec;
    }

    function markDisconnect() {
        const latest = getLatestReading();
        const hasRecentEvent =
            latest !== null &&
            !latest.isUndated &&
            timeline.getNowSec() - latest.arrivalSec <= MAX_DISCONNECT_DELAY_SEC;
        wasLostInMotion ||= hasRecentEvent && !isBelowMovingSpeed();
    }

    function getRevolutionCount() {
        const heldStep = filter.getHeld()?.step;
        return revolutionCount + (heldStep?.isPlausible ? heldStep.revolutionCount : 0);
    }

    return {
        /** Returns whether bytes held wheel data. */
        addPacket,
        markDisconnect,
        flush: filter.flush,
        getRestingUntilSec,
        getRevolutionCount,
        /** No later motion starts before this time. */
        getSettledSec: () => (filter.getBaseline() ? getSettledAfter(filter.getBaseline()) : -Infinity),
        getSpeedMs: () => liveSpeed.getSpeedMs(timeline.getNowSec()),
        isBelowMovingSpeed,
        isLostInMotion: () => wasLostInMotion && getRestingUntilSec() === null,
        isSilentAtRest: () => !hasSeenRepeat,
        isCadenceOnly: () => crankPacketCount >= CADENCE_ONLY_PACKET_COUNT,
    };
}
