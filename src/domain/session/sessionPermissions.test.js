import { getSessionPermissions } from './sessionPermissions.js';

const USER_ID = 'user';

test.each([
    ['owner', USER_ID, { canEdit: true, canCorrect: true }],
    ['owner', 'other', { canEdit: true, canCorrect: false }],
    ['coowner', 'other', { canEdit: true, canCorrect: false }],
    ['trainer', USER_ID, { canEdit: true, canCorrect: true }],
    ['trainer', 'other', { canEdit: false, canCorrect: false }],
    ['viewer', USER_ID, { canEdit: false, canCorrect: false }],
])('role %s on a session recorded by %s gets %j', (role, recordedBy, expectedPermissions) => {
    expect(getSessionPermissions({ recordedBy, competitionRunId: null }, role, USER_ID)).toEqual(expectedPermissions);
});

test('a competition run cannot be corrected', () => {
    const session = { recordedBy: USER_ID, competitionRunId: 'run' };

    expect(getSessionPermissions(session, 'owner', USER_ID).canCorrect).toBe(false);
});
