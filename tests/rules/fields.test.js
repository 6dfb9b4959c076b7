import { doc, setDoc, Timestamp } from 'firebase/firestore';

import { LIMITS } from '../../functions/shared/limits.js';
import { validateRecord } from '../../functions/shared/records.js';
import { encodeDocument } from '../../src/services/sync/firestoreDocuments.js';
import { omitFields } from '../../src/utils/objectFields.js';
import { isAllowed, putRecord, setUpRulesEnvironment } from './support/rulesEnvironment.js';
import { seedParents } from './support/seedParents.js';

const TYPES = [
    'user',
    'treadmill',
    'workout',
    'dog',
    'photo',
    'weightEntry',
    'dogWorkout',
    'session',
    'competition',
    'entrant',
    'run',
];

const BLOCK = { repeatCount: 1, steps: [{ gait: 'walk', durationSec: 60, distanceM: null }] };
const WORKOUT = { name: 'Intervals', blocks: [BLOCK], speedCeilingMs: 3, startOffsetSec: 0 };
const GOAL = { weekStartDate: '2026-06-01', goalM: 5000 };

const createText = (length) => 'é'.repeat(length);
const createBytes = (byteCount) => Buffer.alloc(byteCount).toString('base64');

// Each returns [valid values, invalid values].
const rangeCases = ({ min, max }) => [
    [min, max],
    [min - 0.01, max + 0.01, String(min), NaN],
];
const integerCases = ({ min, max }) => [
    [min, max],
    [min - 1, max + 1, min + 0.5],
];
const textCases = (maxLength) => [
    [null, createText(maxLength)],
    [createText(maxLength + 1), 5],
];
const bytesCases = (maxByteCount) => [[createBytes(maxByteCount)], [createBytes(maxByteCount + 1), null]];
const listCases = (element, maxCount) => [[Array(maxCount).fill(element)], [Array(maxCount + 1).fill(element), 'text']];
const NAME_CASES = [
    [createText(LIMITS.nameLength), '🐕'.repeat(LIMITS.nameLength / 2)],
    ['', createText(LIMITS.nameLength + 1), null],
];
const DATE_CASES = [['2024-02-29'], ['2026-13-01', '1.6.2026', '0001-01-01', 20260601]];
const ID_CASES = [['a-1'], ['', 'a/b', 5]];
const SAMPLES_CASES = bytesCases(LIMITS.activeSec.max * 2);
const WORKOUT_CASES = {
    name: NAME_CASES,
    blocks: listCases(BLOCK, LIMITS.workoutBlockCount),
    speedCeilingMs: rangeCases(LIMITS.thresholdMs),
};
const THRESHOLD_CASES = {
    walkMaxMs: [
        [LIMITS.thresholdMs.min, 3.99],
        [LIMITS.thresholdMs.min - 0.01, 4],
    ],
    trotMaxMs: [[LIMITS.thresholdMs.max], [LIMITS.thresholdMs.max + 0.01, 1.8]],
};

const CASES_BY_TYPE = {
    user: { unitsDistance: [['mi'], ['m']], unitsWeight: [['lb'], ['stone']], createdAt: [[0], [null]] },
    treadmill: {
        nickname: NAME_CASES,
        rollerDiameterMm: rangeCases(LIMITS.rollerDiameterMm),
        sensorName: textCases(LIMITS.sensorNameLength),
    },
    workout: WORKOUT_CASES,
    dogWorkout: WORKOUT_CASES,
    dog: {
        ...THRESHOLD_CASES,
        name: NAME_CASES,
        breed: textCases(LIMITS.nameLength),
        birthDate: DATE_CASES,
        fitness: [['low', 'moderate', 'high', 'athlete'], ['elite']],
        healthNotes: textCases(LIMITS.notesLength),
        goalsText: textCases(LIMITS.notesLength),
        weeklyGoalM: integerCases(LIMITS.weeklyGoalM),
        weeklyGoalHistory: listCases(GOAL, LIMITS.goalHistoryCount),
        shoulderHeightM: rangeCases(LIMITS.shoulderHeightM),
        photoPath: [[null], ['https://example.com/dog.jpg']],
    },
    photo: { jpeg: bytesCases(LIMITS.photoBytes) },
    weightEntry: { date: DATE_CASES, kg: rangeCases(LIMITS.weightKg) },
    session: {
        ...THRESHOLD_CASES,
        ...Object.fromEntries(
            ['activeSec', 'walkSec', 'trotSec', 'runSec', 'stops', 'longestStretchSec'].map((field) => [
                field,
                integerCases(LIMITS.activeSec),
            ]),
        ),
        treadmillId: ID_CASES,
        startedAt: [[0], [null]],
        endedAt: [[0], [null]],
        state: [['finished'], ['recording']],
        distanceM: rangeCases(LIMITS.distanceM),
        topMs: [[LIMITS.measuredSpeedMs.max], [LIMITS.measuredSpeedMs.max + 0.01]],
        avgMs: [[0], [-1, 2.01]],
        best60Ms: rangeCases(LIMITS.measuredSpeedMs),
        rollerDiameterMm: rangeCases(LIMITS.rollerDiameterMm),
        notes: textCases(LIMITS.notesLength),
        competitionRunId: ID_CASES,
        correctedFromId: ID_CASES,
        workout: [[WORKOUT], [{ ...WORKOUT, plan: 'pro' }, { ...WORKOUT, blocks: [] }, 'Intervals']],
        samples: SAMPLES_CASES,
    },
    competition: {
        name: NAME_CASES,
        date: DATE_CASES,
        runSec: integerCases(LIMITS.competitionRunSec),
        metric: [['topSpeed'], ['time']],
        status: [['running', 'done'], ['paused']],
        treadmillId: ID_CASES,
        rollerDiameterMm: rangeCases(LIMITS.rollerDiameterMm),
        sensorName: textCases(LIMITS.sensorNameLength),
        deviceId: ID_CASES,
    },
    entrant: {
        name: NAME_CASES,
        className: textCases(LIMITS.nameLength),
        dogId: ID_CASES,
        entryNumber: [[1], [0, 1.5]],
        queuePos: [[-0.5], ['1']],
        isWithdrawn: [[true], [null]],
        plannedRunCount: integerCases(LIMITS.plannedRunCount),
    },
    run: {
        entrantId: ID_CASES,
        sessionId: ID_CASES,
        at: [[0], [null]],
        distanceM: rangeCases(LIMITS.distanceM),
        topMs: rangeCases(LIMITS.measuredSpeedMs),
        activeSec: integerCases({ min: 1, max: LIMITS.competitionRunSec.max }),
        rollerDiameterMm: rangeCases(LIMITS.rollerDiameterMm),
        samples: SAMPLES_CASES,
        voidReason: [[createText(LIMITS.voidReasonLength)], ['', createText(LIMITS.voidReasonLength + 1)]],
    },
};

setUpRulesEnvironment();

function isValidRecord(type, record) {
    try {
        validateRecord(type, record);
        return true;
    } catch {
        return false;
    }
}

async function checkNewRecord(type, overrides) {
    const { owner, path, record } = await seedParents(type);
    const changedRecord = { ...record, ...overrides };
    return {
        schema: isValidRecord(type, changedRecord),
        rules: await isAllowed(putRecord(owner, path, changedRecord)),
    };
}

describe.each(TYPES)('%s', (type) => {
    test.each(Object.entries(CASES_BY_TYPE[type]))(
        'the rules and the schema agree on the values of %s',
        async (field, [validValues, invalidValues]) => {
            const results = await Promise.all(
                [...validValues, ...invalidValues].map((value) => checkNewRecord(type, { [field]: value })),
            );

            expect(results).toEqual([
                ...validValues.map(() => ({ schema: true, rules: true })),
                ...invalidValues.map(() => ({ schema: false, rules: false })),
            ]);
        },
    );

    test.each(['plan', 'role'])('refuses the unknown field %s', async (field) => {
        expect(await checkNewRecord(type, { [field]: 'owner' })).toEqual({ schema: false, rules: false });
    });

    test('the rules require every field', async () => {
        const { owner, path, record } = await seedParents(type);
        const optionalFields = [];
        for (const field of Object.keys(record)) {
            if (await isAllowed(putRecord(owner, path, omitFields(record, [field])))) {
                optionalFields.push(field);
            }
        }

        expect(optionalFields).toEqual([]);
    });

    test("the rules refuse a serverUpdatedAt that is not the server's time", async () => {
        const { owner, path, record } = await seedParents(type);
        const data = { ...encodeDocument(record), serverUpdatedAt: Timestamp.fromMillis(0) };

        expect(await isAllowed(setDoc(doc(owner.firestore, path), data))).toBe(false);
    });
});

test.each([
    ['user', { email: 'other@example.com' }],
    ['treadmill', { userId: 'other' }],
    ['dog', { photoPath: 'dogs/other/photos/profile' }],
    ['weightEntry', { dogId: 'other' }],
    ['dogWorkout', { dogId: 'other' }],
    ['session', { dogId: 'other' }],
    ['session', { recordedByEmail: 'other@example.com' }],
    ['session', { competitionRunId: 'run-1', correctedFromId: 'session-1' }],
    ['entrant', { competitionId: 'other' }],
    ['run', { competitionId: 'other' }],
])('the rules refuse a %s with %j', async (type, overrides) => {
    expect((await checkNewRecord(type, overrides)).rules).toBe(false);
});

test.each(['dog', 'weightEntry', 'dogWorkout', 'session', 'competition', 'entrant', 'run'])(
    'the rules refuse a %s whose id no callable would accept',
    async (type) => {
        const { owner, path, record } = await seedParents(type);

        expect(await isAllowed(putRecord(owner, `${path} copy`, record))).toBe(false);
    },
);
