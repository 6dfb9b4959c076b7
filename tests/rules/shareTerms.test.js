import { millisecondsInHour } from 'date-fns/constants';
import { collection, doc, getDoc, getDocs, orderBy, query, Timestamp, where } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { createTombstone } from '../../functions/shared/records.js';
import { buildShare, buildStoredRecord, STORED_AT } from '../support/buildStoredRecord.js';
import { getActor, isAllowed, putRecord, seedDocuments, setUpRulesEnvironment } from './support/rulesEnvironment.js';

setUpRulesEnvironment();

/** Seeds the sessions 'older', 1 ms before STORED_AT, and 'newer', at STORED_AT. */
async function seedSharedDog(terms, memberName = 'viewer') {
    const [owner, member] = [getActor('owner'), getActor(memberName)];
    const dogId = randomUUID();
    const sessionsPath = `dogs/${dogId}/sessions`;
    const session = buildStoredRecord('session', { ...owner, dogId });
    await seedDocuments({
        [`dogs/${dogId}`]: buildStoredRecord('dog', owner),
        [`shares/${dogId}_${member.userId}`]: buildShare({ dogId, owner, member }, terms),
        [`${sessionsPath}/older`]: { ...session, startedAt: STORED_AT - 1 },
        [`${sessionsPath}/newer`]: session,
    });
    const listSessions = (...constraints) => getDocs(query(collection(member.firestore, sessionsPath), ...constraints));
    return { owner, member, session, sessionsPath, listSessions };
}

const startingFrom = (millis) => where('startedAt', '>=', Timestamp.fromMillis(millis));

describe('hideBeforeAt', () => {
    const terms = { hideBeforeAt: STORED_AT };

    test.each([
        ['older', false],
        ['newer', true],
    ])('get of the %s session is allowed: %s', async (sessionId, expected) => {
        const { member, sessionsPath } = await seedSharedDog(terms);

        expect(await isAllowed(getDoc(doc(member.firestore, sessionsPath, sessionId)))).toBe(expected);
    });

    test.each([
        ['no bound', []],
        ['an earlier bound', [startingFrom(STORED_AT - 1)]],
    ])('refuses a query with %s', async (description, constraints) => {
        const { listSessions } = await seedSharedDog(terms);

        expect(await isAllowed(listSessions(...constraints))).toBe(false);
    });

    test('allows the download query with the bound', async () => {
        const { listSessions } = await seedSharedDog(terms);
        const { docs } = await listSessions(startingFrom(STORED_AT), orderBy('serverUpdatedAt'), orderBy('startedAt'));

        expect(docs.map(({ id }) => id)).toEqual(['newer']);
    });

    test("delivers a session's tombstone to the bounded query", async () => {
        const { owner, session, sessionsPath, listSessions } = await seedSharedDog(terms);
        await putRecord(owner, `${sessionsPath}/newer`, createTombstone('session', session, STORED_AT + 1));
        const { docs } = await listSessions(startingFrom(STORED_AT));

        expect(docs.map((snapshot) => snapshot.get('deletedAt').toMillis())).toEqual([STORED_AT + 1]);
    });

    test('refuses a tombstone that moves startedAt', async () => {
        const { owner, session, sessionsPath } = await seedSharedDog(terms);
        const tombstone = createTombstone('session', { ...session, startedAt: 0 }, STORED_AT + 1);

        expect(await isAllowed(putRecord(owner, `${sessionsPath}/newer`, tombstone))).toBe(false);
    });
});

test('a share that expires later still grants access', async () => {
    const { listSessions } = await seedSharedDog({ expiresAt: Date.now() + millisecondsInHour });

    expect(await isAllowed(listSessions())).toBe(true);
});

test("ownership overrides the owner's own share", async () => {
    const { listSessions } = await seedSharedDog({ hideBeforeAt: STORED_AT, expiresAt: STORED_AT }, 'owner');

    expect((await listSessions()).size).toBe(2);
});
