import { MAX_PLAUSIBLE_MS } from './speedLimits.js';

const TICKS_PER_SEC = 1024;
const WRAP_SEC = 64;

/** The usual notification interval, and so the longest that an event waits to be reported. */
export const NOTIFICATION_SEC = 1;

/** Events further apart than this have a rest or a gap between them. At 0.3 m/s a 200 mm roller turns in 2.1 s. */
export const REST_THRESHOLD_SEC = 2.5;

/** How far an event time may be from the phone's estimate of it in normal delivery. */
export const MAX_LAG_SEC = 2.5;

// The previous event was anchored to an arrival that may itself have been late.
const MAX_LEAD_SEC = 10;

/** Returns the difference of two readings' event times modulo 64 s, where the uint16 eventTicks wraps. */
export function getUnwrappedSec(from, to) {
    return ((to.eventTicks - from.eventTicks) & 0xffff) / TICKS_PER_SEC;
}

/** Measures the motion between two readings, as createReadingFilter describes them. `to` needs no eventSec yet. */
export function measureStep(from, to, circumferenceM) {
    // `| 0` gives the signed difference of two uint32 counts, also across their wrap.
    const revolutionCount = (to.revolutionCount - from.revolutionCount) | 0;
    const distanceM = revolutionCount * circumferenceM;
    const sensorSec = from.isUndated ? null : findSensorIntervalSec(from, to);
    const intervalSec = sensorSec ?? Math.max(to.arrivalSec - from.eventSec, 1 / TICKS_PER_SEC);

    const sinceLastPacketSec = Math.max(from.eventSec + intervalSec - from.restSec, NOTIFICATION_SEC);
    const availableSec = Math.min(sensorSec ?? Infinity, sinceLastPacketSec);
    return {
        revolutionCount,
        distanceM,
        intervalSec,
        speedMs: distanceM / intervalSec,
        hasSensorTime: sensorSec !== null,
        isShort: sensorSec !== null && sensorSec <= REST_THRESHOLD_SEC,
        isPlausible: revolutionCount >= 0 && distanceM <= MAX_PLAUSIBLE_MS * availableSec,
    };
}

/** Returns null when no wrap count puts the event between the last standstill and its arrival. */
function findSensorIntervalSec(from, to) {
    const unwrappedSec = getUnwrappedSec(from, to);
    const isConsecutive = Math.max(unwrappedSec, to.arrivalSec - from.arrivalSec) <= REST_THRESHOLD_SEC;
    // Rounding down, because an event can be much older than its packet but cannot follow it.
    const wrapCount = isConsecutive
        ? 0
        : Math.floor((to.arrivalSec + MAX_LEAD_SEC - from.eventSec - unwrappedSec) / WRAP_SEC);
    const intervalSec = unwrappedSec + wrapCount * WRAP_SEC;
    const isAfterStandstill = from.eventSec + intervalSec >= from.stillUntilSec - NOTIFICATION_SEC;
    return intervalSec > 0 && isAfterStandstill ? intervalSec : null;
}
