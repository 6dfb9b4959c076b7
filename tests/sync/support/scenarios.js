import { randomUUID } from 'node:crypto';

import { addDog, addSession } from '../../support/fixtures.js';
import { startPhone, startSyncedPhone } from './phones.js';
import { writeShare } from './server.js';

export const loadDog = async (phone, dog) => (await phone.store.loadRecords('dog')).find(({ id }) => id === dog.id);
export const loadSessions = (phone, dog) => phone.store.loadSessions({ dogId: dog.id });
export const loadSessionIds = async (phone, dog) => (await loadSessions(phone, dog)).map((session) => session.id);

export function addWeight(phone, dog, kg = 20) {
    return phone.store.saveRecord('weightEntry', { id: randomUUID(), parentId: dog.id }, { date: '2026-06-01', kg });
}

/** Starts a phone whose dog and one session are on the server. */
export async function startPhoneWithDog() {
    const phone = await startPhone();
    const dog = await addDog(phone);
    const session = await addSession(phone, dog);
    await phone.synchronize();
    return { phone, dog, session };
}

/** Starts two synced phones of one account. */
export async function startTwoPhonesWithDog() {
    const { phone, dog, session } = await startPhoneWithDog();
    return { first: phone, second: await startSyncedPhone({ account: phone.account }), dog, session };
}

/** Starts the synced phones of a dog's owner and of a member with the share `terms`. */
export async function startSharedDog(terms) {
    const [{ phone: owner, dog, session }, member] = await Promise.all([startPhoneWithDog(), startPhone()]);
    const changeShare = (nextTerms) => writeShare({ dog, owner, member }, nextTerms);
    await changeShare(terms);
    await member.synchronize();
    return { owner, member, dog, session, changeShare };
}
