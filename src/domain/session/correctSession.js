import { millisecondsInSecond } from 'date-fns/constants';

import { pickFields } from '../../utils/objectFields.js';
import { MAX_PLAUSIBLE_MS } from '../sensor/speedLimits.js';
import { summarizeSamples } from './summarizeSamples.js';

const UNCHANGED_FIELDS = ['treadmillId', 'recordedByEmail', 'notes'];

/** Rounds the running total instead of each sample, so that rounding errors do not add up in the distance. */
function scaleSamples(samples, factor) {
    let totalMm = 0;
    return samples.map((sample) => {
        const previousScaledMm = Math.round(totalMm * factor);
        totalMm += sample;
        return Math.round(totalMm * factor) - previousScaledMm;
    });
}

/** Returns the largest diameter that keeps the session's top speed plausible. */
export function getMaxRollerDiameterMm({ rollerDiameterMm, topMs }) {
    return rollerDiameterMm * Math.max(1, MAX_PLAUSIBLE_MS / topMs);
}

/**
 * Returns `{ session, samples }` for the replacement of `session`, without an id. It keeps the active seconds from
 * `startSec` up to `endSec`, rescaled to `rollerDiameterMm`. A session moved to another `dog` takes that dog's zones.
 */
export function correctSession(session, samples, { dog, startSec, endSec, rollerDiameterMm }) {
    const correctedSamples = scaleSamples(samples.slice(startSec, endSec), rollerDiameterMm / session.rollerDiameterMm);
    const zones = pickFields(dog.id === session.dogId ? session : dog, ['walkMaxMs', 'trotMaxMs']);
    const { workout } = session;

    return {
        samples: correctedSamples,
        session: {
            ...pickFields(session, UNCHANGED_FIELDS),
            ...zones,
            ...summarizeSamples(correctedSamples, zones),
            dogId: dog.id,
            rollerDiameterMm,
            startedAt: session.startedAt + startSec * millisecondsInSecond,
            endedAt: session.endedAt - (samples.length - endSec) * millisecondsInSecond,
            workout: workout ? { ...workout, startOffsetSec: workout.startOffsetSec + startSec } : null,
        },
    };
}
