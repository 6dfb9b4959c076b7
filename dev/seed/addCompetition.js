import { addDays } from 'date-fns/addDays';

import { DEFAULT_THRESHOLDS } from '../../functions/shared/schemas/dog.js';
import { encodeSamples } from '../../src/domain/session/sampleCodec.js';
import { summarizeSamples } from '../../src/domain/session/summarizeSamples.js';
import { toCalendarDate } from '../../src/utils/calendarDate.js';
import { createRandom } from '../simulator/createRandom.js';
import { recordPhases } from './recordPhases.js';

const RUN_INTERVAL_MILLIS = 3 * 60_000;

const ENTRANTS = [
    { name: 'Ziggy', className: 'Large', speedMs: 6.4 },
    { name: 'Luna', className: 'Large', speedMs: 7.1 },
    { name: 'Biscuit', className: 'Small', speedMs: 4.3 },
    { name: 'Koda', className: 'Large', speedMs: 6.8 },
    { name: 'Mochi', className: 'Small', speedMs: 4.7 },
    { name: 'Nala', className: 'Large', speedMs: 5.9 },
    { name: 'Otto', className: 'Small', speedMs: 3.9 },
    { name: 'Skye', className: 'Large', speedMs: 6.1 },
];

export const DEMO_COMPETITIONS = {
    finished: { name: 'Club Sprint Cup', runSec: 30, metric: 'topSpeed', status: 'done', daysAgo: 21, runCount: 8 },
    running: { name: 'Slatmill Open', runSec: 60, metric: 'distance', status: 'running', daysAgo: 0, runCount: 5 },
};

/** Adds a demo competition whose first `runCount` entrants have run. The phone with `deviceId` holds its lock. */
export function addCompetition(writer, { demoCompetition, ownerId, treadmill, deviceId, nowMillis }) {
    const { daysAgo, runCount, ...fields } = demoCompetition;
    const getRandom = createRandom(fields.runSec);
    const endMillis = addDays(nowMillis, -daysAgo).getTime();
    const { rollerDiameterMm, sensorName } = treadmill;

    const competition = writer.addRecord('competition', 'competitions', {
        ...fields,
        ownerId,
        date: toCalendarDate(endMillis),
        treadmillId: treadmill.id,
        rollerDiameterMm,
        sensorName,
        deviceId,
    });
    const competitionPath = `competitions/${competition.id}`;
    const commonFields = { competitionId: competition.id, deviceId };

    ENTRANTS.forEach(({ name, className, speedMs }, index) => {
        const entrant = writer.addRecord('entrant', `${competitionPath}/entrants`, {
            ...commonFields,
            name,
            className,
            entryNumber: index + 1,
            queuePos: index + 1,
        });
        if (index >= runCount) {
            return;
        }
        const phases = [{ speedMs, durationSec: fields.runSec + 5 }];
        const samples = recordPhases(phases, { getRandom, durationLimitSec: fields.runSec });
        const { distanceM, topMs, activeSec } = summarizeSamples(samples, DEFAULT_THRESHOLDS);
        writer.addRecord('run', `${competitionPath}/runs`, {
            ...commonFields,
            entrantId: entrant.id,
            recordedBy: ownerId,
            at: endMillis - (runCount - index) * RUN_INTERVAL_MILLIS,
            distanceM,
            topMs,
            activeSec,
            rollerDiameterMm,
            samples: encodeSamples(samples),
        });
    });
    return competition;
}
