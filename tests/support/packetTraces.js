import { createMotion } from '../../dev/simulator/createMotion.js';
import { encodeSpeedPacket } from '../../dev/simulator/encodePacket.js';
import { simulatePackets } from '../../dev/simulator/simulatePackets.js';
import { DEFAULT_THRESHOLDS } from '../../functions/shared/schemas/dog.js';
import { summarizeSamples } from '../../src/domain/session/summarizeSamples.js';

const SEARCH_STEP_SEC = 0.002;

/** A 50 mm roller at 10 revolutions per second. */
export const WALK_MS = Math.PI * 0.5;

export const rest = (durationSec) => ({ durationSec, speedMs: 0 });
export const move = (durationSec, speedMs, endSpeedMs = speedMs) => ({ durationSec, speedMs, endSpeedMs });

/** Builds a packet event from a count and the sensor's own time of that count. */
export function buildPacket(atSec, revolutionCount, eventSec) {
    const bytes = encodeSpeedPacket({ revolutionCount, eventTime: Math.round(eventSec * 1024) });
    return { type: 'packet', atMillis: Math.round(atSec * 1000), bytes };
}

/** Simulates `profile` up to a 'finish' at its end. `options` are those of simulatePackets, and durationLimitSec. */
export function simulateTrace(profile, { rollerDiameterMm = 50, durationLimitSec, ...options } = {}) {
    const packets = simulatePackets({ profile, rollerDiameterMm, jitterMillis: 80, ...options });
    const atMillis = Math.max(createMotion(profile).durationSec * 1000, packets.at(-1).atMillis);
    return { rollerDiameterMm, durationLimitSec, events: [...packets, { type: 'finish', atMillis }] };
}

export const editEvents = (trace, edit) => ({ ...trace, events: edit(trace.events) });

/** Adds events, given as [atSec, type], at their times. */
export function insertEvents(trace, ...timedTypes) {
    const added = timedTypes.map(([atSec, type]) => ({ type, atMillis: atSec * 1000 }));
    return editEvents(trace, (events) => [...events, ...added].sort((left, right) => left.atMillis - right.atMillis));
}

export function dropPackets(trace, fromSec, toSec) {
    const isDropped = ({ type, atMillis }) =>
        type === 'packet' && atMillis >= fromSec * 1000 && atMillis < toSec * 1000;
    return editEvents(trace, (events) => events.filter((event) => !isDropped(event)));
}

export function dropLink(trace, fromSec, toSec) {
    return insertEvents(dropPackets(trace, fromSec, toSec), [fromSec, 'disconnect'], [toSec, 'connect']);
}

/** Holds back the packets of a period and delivers them together at its end. */
export function delayPackets(trace, fromSec, toSec) {
    const isDelayed = ({ atMillis }) => atMillis >= fromSec * 1000 && atMillis < toSec * 1000;
    return editEvents(trace, (events) =>
        events.map((event) => (isDelayed(event) ? { ...event, atMillis: toSec * 1000 } : event)),
    );
}

/** Adds offsets to the count and the event time of the packets from fromSec to toSec. */
export function offsetPackets(trace, [fromSec, toSec], { revolutionCount = 0, eventSec = 0 }) {
    return editEvents(trace, (events) =>
        events.map((event) => {
            if (event.type !== 'packet' || event.atMillis < fromSec * 1000 || event.atMillis >= toSec * 1000) {
                return event;
            }
            const view = new DataView(event.bytes.buffer);
            const sensorSec = view.getUint16(5, true) / 1024 + eventSec;
            return buildPacket(event.atMillis / 1000, view.getUint32(1, true) + revolutionCount, sensorSec);
        }),
    );
}

/** Summarizes a profile that begins with a rest, from the moment it reaches 0.3 m/s, as a perfect sensor would measure it. */
export function summarizeProfile(profile, durationLimitSec) {
    const { durationSec, getDistanceM } = createMotion(profile);
    const getMeanSpeedMs = (fromSec, spanSec) => (getDistanceM(fromSec + spanSec) - getDistanceM(fromSec)) / spanSec;
    let startSec = profile[0].durationSec;
    while (getMeanSpeedMs(startSec, SEARCH_STEP_SEC) < 0.3) {
        startSec += SEARCH_STEP_SEC;
    }
    const length = durationLimitSec ?? Math.floor(durationSec - startSec);
    const samples = Array.from({ length }, (_, index) => 1000 * getMeanSpeedMs(startSec + index, 1));
    return summarizeSamples(samples, DEFAULT_THRESHOLDS);
}

export const getRelativeError = (actual, expected) => Math.abs(actual / expected - 1);

/** Asserts that `actual` is within `tolerance` of `expected`, and shows the value when it is not. */
export function expectWithin(actual, expected, tolerance) {
    expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
    expect(actual).toBeLessThanOrEqual(expected + tolerance);
}
