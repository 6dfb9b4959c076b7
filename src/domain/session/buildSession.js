import { summarizeSamples } from './summarizeSamples.js';

/** Builds the record of a finished session. It keeps the diameter and thresholds that it was recorded with. */
export function buildSession({ id, dog, treadmill, workout, startedAt, endedAt, recordedByEmail }, samples) {
    const zones = { walkMaxMs: dog.walkMaxMs, trotMaxMs: dog.trotMaxMs };
    return {
        id,
        dogId: dog.id,
        treadmillId: treadmill.id,
        recordedByEmail,
        startedAt,
        endedAt,
        state: 'finished',
        ...summarizeSamples(samples, zones),
        rollerDiameterMm: treadmill.rollerDiameterMm,
        ...zones,
        workout,
    };
}
