import { listSetupSteps } from './setupSteps.js';

function getDoneByKind(account) {
    const steps = listSetupSteps({ dogs: [], treadmills: [], hasConfirmedUnits: false, ...account });
    return Object.fromEntries(steps.map((step) => [step.kind, step.isDone]));
}

test('a new account has four open steps', () => {
    expect(getDoneByKind({})).toEqual({ dog: false, treadmill: false, goal: false, units: false });
});

test('a dog with a goal, a paired treadmill and confirmed units complete every step', () => {
    const account = {
        dogs: [{ role: 'owner', weeklyGoalM: 5000 }],
        treadmills: [{ sensorId: 'sensor' }],
        hasConfirmedUnits: true,
    };

    expect(getDoneByKind(account)).toEqual({ dog: true, treadmill: true, goal: true, units: true });
});

test('a treadmill without a sensor leaves its step open', () => {
    expect(getDoneByKind({ treadmills: [{ sensorId: null, sensorName: null }] }).treadmill).toBe(false);
});

test('a user who only views dogs is asked for neither a treadmill nor a goal', () => {
    expect(getDoneByKind({ dogs: [{ role: 'viewer' }] })).toEqual({ dog: true, units: false });
});
