import { correctSession, getMaxRollerDiameterMm } from './correctSession.js';

const STARTED_AT = Date.UTC(2027, 0, 8, 7);
const juno = { id: 'juno', walkMaxMs: 2.5, trotMaxMs: 5 };
const pip = { id: 'pip', walkMaxMs: 1.2, trotMaxMs: 3 };

// 60 s at 1.501 m/s, then 40 s at 2.001 m/s.
const samples = new Uint16Array(100).fill(1501, 0, 60).fill(2001, 60);
const session = {
    dogId: 'juno',
    treadmillId: 'garage',
    recordedByEmail: 'sam@example.com',
    notes: 'Good form',
    startedAt: STARTED_AT,
    endedAt: STARTED_AT + 100_000,
    rollerDiameterMm: 50,
    walkMaxMs: 1.8,
    trotMaxMs: 4,
    workout: null,
};

function applyCorrection(changes, original = session) {
    const correction = { dog: juno, startSec: 0, endSec: 100, rollerDiameterMm: 50, ...changes };
    return correctSession(original, samples, correction).session;
}

test('trimming recomputes the figures from the kept seconds', () => {
    expect(applyCorrection({ startSec: 50, endSec: 70 })).toMatchObject({
        activeSec: 20,
        distanceM: 35.02,
        walkSec: 10,
        trotSec: 10,
        best60Ms: null,
    });
});

test('trimming moves the start and end instants', () => {
    expect(applyCorrection({ startSec: 50, endSec: 70 })).toMatchObject({
        startedAt: STARTED_AT + 50_000,
        endedAt: STARTED_AT + 70_000,
    });
});

test('trimming the start adds the trimmed seconds to the workout offset', () => {
    const workoutSession = { ...session, workout: { name: 'Intervals', startOffsetSec: 5 } };

    expect(applyCorrection({ startSec: 10 }, workoutSession).workout.startOffsetSec).toBe(15);
});

test('rescaling multiplies the distance by the ratio of the diameters, without rounding drift', () => {
    expect(applyCorrection({ rollerDiameterMm: 75 }).distanceM).toBe(255.15);
});

test('a moved session is classified with the zones of its new dog', () => {
    expect(applyCorrection({ dog: pip })).toMatchObject({ dogId: 'pip', walkMaxMs: 1.2, walkSec: 0, trotSec: 100 });
});

test('a session that stays with its dog keeps the zones that it was recorded with', () => {
    expect(applyCorrection({ endSec: 90 })).toMatchObject({ walkMaxMs: 1.8, trotMaxMs: 4 });
});

test('the note, treadmill and recorder carry over', () => {
    expect(applyCorrection({ dog: pip })).toMatchObject({
        notes: 'Good form',
        treadmillId: 'garage',
        recordedByEmail: 'sam@example.com',
    });
});

test('the largest diameter keeps the top speed at 15 m/s', () => {
    expect(getMaxRollerDiameterMm({ rollerDiameterMm: 50, topMs: 6 })).toBe(125);
});
