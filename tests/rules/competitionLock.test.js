import { randomUUID } from 'node:crypto';

import { getHolderKey } from '../../functions/shared/competitionLock.js';
import { buildStoredRecord, STORED_AT } from '../support/buildStoredRecord.js';
import {
    buildLock,
    getActor,
    isAllowed,
    mergeChanges,
    putRecord,
    seedDocuments,
    setUpRulesEnvironment,
} from './support/rulesEnvironment.js';

const LOST_AT = STORED_AT + 60_000;

setUpRulesEnvironment();

/** With `holder`, the owner's phone lost the lock to it at LOST_AT. */
async function seedCompetition({ holder, ...overrides } = {}) {
    const owner = getActor('owner');
    const competitionId = randomUUID();
    const lostAtByHolderKey = { [getHolderKey(owner.userId, owner.deviceId)]: LOST_AT };
    await seedDocuments({
        [`competitions/${competitionId}`]: buildStoredRecord('competition', owner, overrides),
        ...(holder && {
            [`competitionLocks/${competitionId}`]: buildLock({ competitionId, owner, holder, lostAtByHolderKey }),
        }),
    });
    return competitionId;
}

function createChild(type, collectionName) {
    return (writer, competitionId, updatedAt) =>
        putRecord(
            writer,
            `competitions/${competitionId}/${collectionName}/${randomUUID()}`,
            buildStoredRecord(type, { ...writer, competitionId }, { updatedAt }),
        );
}

function startCompetition(writer, competitionId, updatedAt) {
    return mergeChanges(writer, `competitions/${competitionId}`, {
        status: 'running',
        deviceId: writer.deviceId,
        updatedAt,
    });
}

const getSecondPhone = () => ({ ...getActor('owner'), deviceId: 'second-phone' });

describe.each([
    ['an entrant', createChild('entrant', 'entrants')],
    ['a run', createChild('run', 'runs')],
    ['a status change', startCompetition],
])('%s', (description, write) => {
    test('is accepted from the creating phone without a lock document', async () => {
        expect(await isAllowed(write(getActor('owner'), await seedCompetition(), LOST_AT))).toBe(true);
    });

    test("is refused from the owner's second phone without a lock document", async () => {
        expect(await isAllowed(write(getSecondPhone(), await seedCompetition(), LOST_AT))).toBe(false);
    });

    test("is refused from a non-member who sends the creating phone's deviceId", async () => {
        const nonMember = { ...getActor('nonMember'), deviceId: getActor('owner').deviceId };

        expect(await isAllowed(write(nonMember, await seedCompetition(), LOST_AT))).toBe(false);
    });

    test("is accepted from the owner's second phone once it holds the lock", async () => {
        const competitionId = await seedCompetition({ holder: getSecondPhone() });

        expect(await isAllowed(write(getSecondPhone(), competitionId, LOST_AT + 1))).toBe(true);
    });

    test('is accepted from the former holder if saved before the takeover', async () => {
        const competitionId = await seedCompetition({ holder: getActor('coOrganizer') });

        expect(await isAllowed(write(getActor('owner'), competitionId, LOST_AT - 1))).toBe(true);
    });

    test('is refused from the former holder if saved after the takeover', async () => {
        const competitionId = await seedCompetition({ holder: getActor('coOrganizer') });

        expect(await isAllowed(write(getActor('owner'), competitionId, LOST_AT + 1))).toBe(false);
    });
});

test.each([
    ['draft', { runSec: 30, metric: 'topSpeed' }, true],
    ['running', { runSec: 30 }, false],
    ['running', { metric: 'topSpeed' }, false],
    ['running', { status: 'draft' }, false],
    ['running', { status: 'done' }, true],
    ['done', { status: 'running' }, true],
])('in status %s, the change %j is allowed: %s', async (status, changes, expected) => {
    const competitionId = await seedCompetition({ status });

    expect(await isAllowed(mergeChanges(getActor('owner'), `competitions/${competitionId}`, changes))).toBe(expected);
});
