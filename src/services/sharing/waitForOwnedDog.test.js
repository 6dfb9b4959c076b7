import { createFakeClock } from '../../../dev/fakes/createFakeClock.js';
import { createObservable } from '../../utils/createObservable.js';
import { waitForOwnedDog } from './waitForOwnedDog.js';

const SHARED_DOG = { id: 'juno', ownerId: 'former-owner' };
const OWNED_DOG = { id: 'juno', ownerId: 'user' };

function startWaiting(records) {
    const dogs = createObservable({ records });
    const clock = createFakeClock();
    const result = waitForOwnedDog({ store: { userId: 'user', getCollection: () => dogs }, clock }, 'juno');
    return { dogs, clock, result };
}

test('resolves a dog that is already stored', async () => {
    expect(await startWaiting([OWNED_DOG]).result).toBe(OWNED_DOG);
});

test('waits until a shared dog has the user as its owner', async () => {
    const { dogs, result } = startWaiting([SHARED_DOG]);
    dogs.setSnapshot({ records: [OWNED_DOG] });

    expect(await result).toBe(OWNED_DOG);
});

test('resolves null after the timeout', async () => {
    const { clock, result } = startWaiting([]);
    clock.advance(5000);

    expect(await result).toBeNull();
});
