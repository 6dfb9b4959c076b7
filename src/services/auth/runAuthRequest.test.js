import { createFakeClock } from '../../../dev/fakes/createFakeClock.js';
import { runAuthRequest } from './runAuthRequest.js';

test.each([
    ['auth/invalid-credential', 'wrong-credentials'],
    ['auth/wrong-password', 'wrong-credentials'],
    ['auth/user-not-found', 'wrong-credentials'],
    ['auth/password-does-not-meet-requirements', 'weak-password'],
    ['auth/network-request-failed', 'offline'],
    ['auth/internal-error', 'internal'],
])('maps %s to the reason %s', async (code, reason) => {
    await expect(runAuthRequest(Promise.reject({ code }), createFakeClock())).rejects.toMatchObject({ reason });
});

test('times out after 15 s', async () => {
    const clock = createFakeClock();
    const result = runAuthRequest(new Promise(() => {}), clock);

    clock.advance(15_000);

    await expect(result).rejects.toMatchObject({ reason: 'timeout' });
});
