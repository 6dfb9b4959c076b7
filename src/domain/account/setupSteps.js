import { hasPermission } from '../../../functions/shared/roles.js';

/**
 * Returns the setup checklist as `{ kind, isDone, subject }`, where `subject` is the dog or treadmill that the step
 * concerns, if any. A step that the user's roles rule out (a vet sets no goal) is left out.
 */
export function listSetupSteps({ dogs, treadmills, hasConfirmedUnits }) {
    const editableDogs = dogs.filter((dog) => hasPermission(dog.role, 'edit'));
    const canRecord = dogs.length === 0 || dogs.some((dog) => hasPermission(dog.role, 'record'));
    const canSetGoal = dogs.length === 0 || editableDogs.length > 0;
    const pairedTreadmill = treadmills.find((treadmill) => treadmill.sensorId || treadmill.sensorName);
    const dogWithGoal = editableDogs.find((dog) => dog.weeklyGoalM);

    return [
        { kind: 'dog', isDone: dogs.length > 0, subject: dogs[0] },
        canRecord && { kind: 'treadmill', isDone: Boolean(pairedTreadmill), subject: pairedTreadmill ?? treadmills[0] },
        canSetGoal && { kind: 'goal', isDone: Boolean(dogWithGoal), subject: dogWithGoal ?? editableDogs[0] },
        { kind: 'units', isDone: hasConfirmedUnits },
    ].filter(Boolean);
}
