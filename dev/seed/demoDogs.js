import { getWorkoutContent } from '../../src/domain/workout/steps.js';
import { WORKOUT_TEMPLATES } from '../../src/domain/workout/templates.js';

const getTemplate = (id) => getWorkoutContent(WORKOUT_TEMPLATES.find((template) => template.id === id));

// A routine is a list of [gait, minutes]. A schedule entry's `weekday` counts from Monday, which is 0.
const STEADY_TROT = [
    ['walk', 3],
    ['trot', 7],
    ['rest', 0.3],
    ['trot', 5],
    ['walk', 3],
];
const SPRINTS = [
    ['walk', 4],
    ['trot', 4],
    ['run', 1.5],
    ['trot', 3],
    ['rest', 0.4],
    ['run', 1.5],
    ['walk', 4],
];
const SHORT_TROT = [
    ['walk', 3],
    ['trot', 6],
    ['walk', 3],
];
const LONG_WALK = [
    ['walk', 8],
    ['rest', 0.5],
    ['walk', 7],
];

export const DEMO_DOGS = {
    juno: {
        ownerLogin: 'owner',
        fields: {
            name: 'Juno',
            breed: 'Border Collie',
            birthDate: '2022-04-18',
            fitness: 'athlete',
            healthNotes: 'Sensitive pads in winter. Check them after each run.',
            goalsText: 'Build stamina for the spring agility season.',
            walkMaxMs: 1.8,
            trotMaxMs: 4,
            shoulderHeightM: 0.52,
        },
        goals: [
            { weeksAgo: 13, goalM: 7000 },
            { weeksAgo: 4, goalM: 8000 },
            { weeksAgo: 0, goalM: 15_000 },
        ],
        speedsMs: { rest: 0, walk: 1.45, trot: 3, run: 5.3 },
        weightsKg: [20.9, 20.7, 20.8, 20.4, 20.3, 20.1, 20],
        workout: { ...getTemplate('intervals'), name: 'Agility sprints' },
        skippedWeeksAgo: [6],
        schedule: [
            { weekday: 0, hour: 7.7, routine: STEADY_TROT },
            { weekday: 2, hour: 18.1, routine: SHORT_TROT },
            { weekday: 4, hour: 7.5, routine: SPRINTS, notes: 'Keen from the first step. Cooled down well.' },
            { weekday: 5, hour: 10.2, routine: STEADY_TROT },
        ],
        shares: [
            { login: 'trainer', role: 'trainer' },
            { login: 'vet', role: 'viewer', visibleDayCount: 28 },
        ],
    },
    bruno: {
        ownerLogin: 'owner',
        fields: {
            name: 'Bruno',
            breed: 'Labrador Retriever',
            birthDate: '2018-09-02',
            fitness: 'low',
            healthNotes: 'Cruciate repair, left hind leg. Walking only until the next check-up.',
            goalsText: 'Lose 3 kg and walk 20 minutes without a limp.',
            walkMaxMs: 1.8,
            trotMaxMs: 4,
        },
        goals: [{ weeksAgo: 13, goalM: 2500 }],
        speedsMs: { rest: 0, walk: 1.2 },
        weightsKg: [36.2, 35.9, 35.4, 35.1, 34.6, 34.4, 33.9],
        workout: { ...getTemplate('rehab-walk'), name: 'Knee rehab' },
        skippedWeeksAgo: [3, 9],
        schedule: [
            { weekday: 0, hour: 8.3, routine: LONG_WALK },
            { weekday: 3, hour: 17.4, routine: LONG_WALK, notes: 'No limp afterwards.' },
            { weekday: 5, hour: 11, routine: LONG_WALK },
        ],
        shares: [{ login: 'vet', role: 'viewer', remainingDayCount: 30 }],
    },
    pip: {
        ownerLogin: 'trainer',
        fields: {
            name: 'Pip',
            breed: 'Beagle',
            birthDate: '2024-02-11',
            fitness: 'moderate',
            walkMaxMs: 1.22,
            trotMaxMs: 3.05,
            shoulderHeightM: 0.38,
        },
        goals: [{ weeksAgo: 13, goalM: 3000 }],
        speedsMs: { rest: 0, walk: 1, trot: 2.1, run: 3.7 },
        weightsKg: [],
        workout: null,
        skippedWeeksAgo: [10, 11],
        schedule: [
            { weekday: 1, hour: 16, routine: SHORT_TROT },
            { weekday: 4, hour: 15.5, routine: SPRINTS },
        ],
        shares: [{ login: 'owner', role: 'coowner' }],
    },
};
