import { validateRecord } from '../../functions/shared/records.js';

export const STORED_AT = Date.UTC(2026, 5, 1, 12);

const WORKOUT_FIELDS = {
    name: 'Intervals',
    blocks: [{ repeatCount: 4, steps: [{ gait: 'trot', durationSec: 60, distanceM: null }] }],
    speedCeilingMs: null,
};

// 60 s at 2 m/s.
const MEASUREMENT_FIELDS = {
    activeSec: 60,
    distanceM: 120,
    topMs: 2,
    rollerDiameterMm: 50,
    samples: Buffer.from(new Uint16Array(60).fill(2000).buffer).toString('base64'),
};

const FIELD_BUILDERS = {
    user: ({ email }) => ({ email, unitsDistance: 'km', unitsWeight: 'kg', createdAt: STORED_AT }),
    treadmill: ({ userId }) => ({ userId, nickname: 'Garage', rollerDiameterMm: 50 }),
    workout: () => WORKOUT_FIELDS,
    dog: ({ userId }) => ({ ownerId: userId, name: 'Juno' }),
    photo: () => ({ jpeg: '/9j/2Q==' }),
    weightEntry: ({ userId, dogId }) => ({ dogId, createdBy: userId, date: '2026-06-01', kg: 20 }),
    dogWorkout: ({ userId, dogId }) => ({ dogId, createdBy: userId, ...WORKOUT_FIELDS }),
    session: ({ userId, email, dogId }) => ({
        ...MEASUREMENT_FIELDS,
        dogId,
        recordedBy: userId,
        recordedByEmail: email,
        startedAt: STORED_AT,
        endedAt: STORED_AT + 60_000,
        avgMs: 2,
        best60Ms: 2,
        walkSec: 0,
        trotSec: 60,
        runSec: 0,
        stops: 0,
        longestStretchSec: 60,
        walkMaxMs: 1.8,
        trotMaxMs: 4,
    }),
    competition: ({ userId, deviceId }) => ({
        ownerId: userId,
        name: 'Winter sprint',
        date: '2026-06-01',
        runSec: 60,
        metric: 'distance',
        treadmillId: 'treadmill-1',
        rollerDiameterMm: 50,
        deviceId,
    }),
    entrant: ({ competitionId, deviceId }) => ({ competitionId, name: 'Max', entryNumber: 1, queuePos: 1, deviceId }),
    run: ({ userId, competitionId, deviceId }) => ({
        ...MEASUREMENT_FIELDS,
        competitionId,
        entrantId: 'entrant-1',
        recordedBy: userId,
        at: STORED_AT,
        deviceId,
    }),
};

/**
 * Builds a valid record without `id`, as written in `context`: `{ userId, email, deviceId, dogId, competitionId }`.
 * `overrides` are not validated.
 */
export function buildStoredRecord(type, context, overrides = {}) {
    const fields = validateRecord(type, FIELD_BUILDERS[type](context));
    return { ...fields, updatedAt: STORED_AT, deletedAt: null, ...overrides };
}

export function buildShare({ dogId, owner, member }, overrides = {}) {
    return {
        dogId,
        dogName: 'Juno',
        ownerId: owner.userId,
        ownerEmail: owner.email,
        userId: member.userId,
        invitedEmail: member.email,
        role: 'viewer',
        status: 'active',
        expiresOn: null,
        expiresAt: null,
        hideBefore: null,
        hideBeforeAt: null,
        invitationId: null,
        updatedAt: STORED_AT,
        deletedAt: null,
        ...overrides,
    };
}

/** The terms of each kind of member in the role tables. */
export const SHARE_TERMS_BY_MEMBER = {
    coowner: { role: 'coowner' },
    trainer: { role: 'trainer' },
    viewer: { role: 'viewer' },
    expiredCoowner: { role: 'coowner', expiresOn: '2026-05-31', expiresAt: STORED_AT },
    revokedCoowner: { role: 'coowner', status: 'revoked' },
};
