import { getLockState } from './lockState.js';

const competition = { ownerId: 'owner', deviceId: 'phone-a' };
const creatingDevice = { userId: 'owner', deviceId: 'phone-a' };
const lock = { holderUserId: 'helper', holderDeviceId: 'phone-b', lockHistory: { 'owner_phone-a': 5000 } };

test('makes the creating device the holder when there is no lock record', () => {
    expect(getLockState(competition, null, creatingDevice).isHolder).toBe(true);
});

test("makes the owner's second device read-only when there is no lock record", () => {
    expect(getLockState(competition, null, { userId: 'owner', deviceId: 'phone-c' })).toEqual({
        isHolder: false,
        isHeldByOwnAccount: true,
        lostAt: null,
    });
});

test('tells a former holder when it lost the lock', () => {
    expect(getLockState(competition, lock, creatingDevice)).toEqual({
        isHolder: false,
        isHeldByOwnAccount: false,
        lostAt: 5000,
    });
});

test('reports no loss to a device that took the lock back', () => {
    const retakenLock = { ...lock, holderUserId: 'owner', holderDeviceId: 'phone-a' };

    expect(getLockState(competition, retakenLock, creatingDevice)).toMatchObject({ isHolder: true, lostAt: null });
});
