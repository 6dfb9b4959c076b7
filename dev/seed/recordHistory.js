import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { encodeSamples } from '../../src/domain/session/sampleCodec.js';
import { summarizeSamples } from '../../src/domain/session/summarizeSamples.js';
import { expandSteps } from '../../src/domain/workout/steps.js';
import { createRandom } from '../simulator/createRandom.js';
import { recordPhases, ROLLER_DIAMETER_MM } from './recordPhases.js';

const WEEK_COUNT = 14;
const WEEKLY_GAIN = 0.018;
const LATEST_SESSION_AGE_MINUTES = 75;

function recordSession({ fields, speedsMs }, { startedAt, steps, getRandom, notes = null, workout = null }) {
    const paceFactor = 0.95 + 0.1 * getRandom();
    const phases = steps.map(({ gait, durationSec }) => ({ speedMs: speedsMs[gait] * paceFactor, durationSec }));
    const samples = recordPhases(phases, { getRandom });
    const zones = { walkMaxMs: fields.walkMaxMs, trotMaxMs: fields.trotMaxMs };
    return {
        startedAt,
        endedAt: startedAt + samples.length * 1000,
        ...summarizeSamples(samples, zones),
        ...zones,
        rollerDiameterMm: ROLLER_DIAMETER_MM,
        notes,
        workout,
        samples: encodeSamples(samples),
    };
}

/** Returns the measured fields of a demo dog's sessions up to `nowMillis`, oldest first. The last follows its workout. */
export function recordHistory(demoDog, nowMillis) {
    const getRandom = createRandom(demoDog.goals[0].goalM);
    const latestStartedAt = addMinutes(nowMillis, -LATEST_SESSION_AGE_MINUTES).getTime();
    const sessions = [];

    for (let weeksAgo = WEEK_COUNT - 1; weeksAgo >= 0; weeksAgo -= 1) {
        const schedule = demoDog.schedule.slice(0, demoDog.skippedWeeksAgo.includes(weeksAgo) ? 1 : undefined);
        for (const { weekday, hour, routine, notes } of schedule) {
            const day = addDays(startOfISOWeek(nowMillis), weekday - 7 * weeksAgo);
            const startedAt = addMinutes(day, Math.round(hour * 60 + 20 * getRandom())).getTime();
            const lengthFactor = 1 - WEEKLY_GAIN * weeksAgo + 0.2 * (getRandom() - 0.5);
            const steps = routine.map(([gait, minutes]) => ({ gait, durationSec: minutes * 60 * lengthFactor }));
            if (addMinutes(startedAt, 30) < latestStartedAt) {
                sessions.push(recordSession(demoDog, { startedAt, steps, getRandom, notes }));
            }
        }
    }

    if (demoDog.workout) {
        const steps = [...expandSteps(demoDog.workout.blocks), { gait: 'walk', durationSec: 6 }];
        const workout = { ...demoDog.workout, startOffsetSec: 0 };
        sessions.push(recordSession(demoDog, { startedAt: latestStartedAt, steps, getRandom, workout }));
    }
    return sessions;
}
