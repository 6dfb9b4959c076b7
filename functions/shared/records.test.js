import { validateChanges, validateRecord } from './records.js';

const DOG = { ownerId: 'user', name: 'Juno' };

describe('validateRecord', () => {
    test('fills absent optional fields', () => {
        expect(validateRecord('dog', DOG)).toMatchObject({
            breed: null,
            weeklyGoalHistory: [],
            walkMaxMs: 1.8,
            trotMaxMs: 4,
        });
    });

    test.each([[{ name: ' Juno' }], [{ walkMaxMs: '1.5' }], [{ birthDate: '2026-02-30' }], [{ ownerId: undefined }]])(
        'refuses a dog with %j',
        (overrides) => {
            expect(() => validateRecord('dog', { ...DOG, ...overrides })).toThrow(
                expect.objectContaining({ name: 'ValidationError' }),
            );
        },
    );

    test.each([
        [null, null],
        [60, 100],
    ])('refuses a workout step with durationSec %j and distanceM %j', (durationSec, distanceM) => {
        const blocks = [{ repeatCount: 1, steps: [{ gait: 'walk', durationSec, distanceM }] }];

        expect(() => validateRecord('workout', { name: 'Hills', blocks })).toThrow('either a time or a distance');
    });
});

describe('validateChanges', () => {
    test('adds no defaults', () => {
        expect(validateChanges('dog', { breed: null })).toEqual({ breed: null });
    });

    test('refuses a field that is fixed at creation', () => {
        expect(() => validateChanges('dog', { ownerId: 'other' })).toThrow('ownerId');
    });
});
