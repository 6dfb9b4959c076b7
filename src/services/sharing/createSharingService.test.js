import { randomUUID } from 'node:crypto';

import { createFakeLocale } from '../../../dev/fakes/createFakeLocale.js';
import { createReasonError } from '../../utils/createReasonError.js';
import { createSharingService } from './createSharingService.js';

const TERMS = { role: 'viewer', expiresOn: '2027-01-15', hideBefore: null };

function createService(syncOverrides = {}) {
    const callFunction = jest.fn().mockResolvedValue({ dogId: 'juno' });
    const sharing = createSharingService({
        userId: 'user',
        callFunction,
        sync: { waitForUpload: async () => {}, downloadDogs: async () => {}, ...syncOverrides },
        locale: createFakeLocale({ timeZone: 'Australia/Brisbane' }),
        createId: randomUUID,
    });
    const countRequestIds = () => new Set(callFunction.mock.calls.map(([, { requestId }]) => requestId)).size;
    return { sharing, callFunction, countRequestIds };
}

test("an invitation carries the phone's time zone", async () => {
    const { sharing, callFunction } = createService();
    await sharing.sendInvitation('juno', 'vet@example.com', TERMS);

    expect(callFunction).toHaveBeenCalledWith('inviteByEmail', {
        dogId: 'juno',
        email: 'vet@example.com',
        ...TERMS,
        timeZone: 'Australia/Brisbane',
    });
});

test('no code is requested for a dog that has not uploaded', async () => {
    const { sharing, callFunction } = createService({
        waitForUpload: () => Promise.reject(createReasonError('upload-failed')),
    });

    await expect(sharing.createHandover('juno')).rejects.toMatchObject({ reason: 'upload-failed' });
    expect(callFunction).not.toHaveBeenCalled();
});

test('a claim that timed out is retried with the same requestId', async () => {
    const { sharing, callFunction, countRequestIds } = createService();
    callFunction.mockRejectedValueOnce(createReasonError('timeout'));
    await sharing.claimDog('ABC234').catch(() => sharing.claimDog('ABC234'));

    expect([callFunction.mock.calls.length, countRequestIds()]).toEqual([2, 1]);
});

test('a code typed again after a successful claim gets a new requestId', async () => {
    const { sharing, countRequestIds } = createService();
    await sharing.claimDog('ABC234');
    await sharing.claimDog('ABC234');

    expect(countRequestIds()).toBe(2);
});

test('a claim succeeds although the download after it fails', async () => {
    const { sharing } = createService({ downloadDogs: () => Promise.reject(createReasonError('timeout')) });

    expect(await sharing.claimDog('ABC234')).toBe('juno');
});
