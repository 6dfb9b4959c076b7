import { sumField } from '../../utils/sumField.js';
import { getGait } from '../session/gait.js';
import { MILLIMETRES_PER_METRE } from '../session/summarizeSamples.js';
import { advanceOneSecond, advancePosition, START_POSITION } from './advancePosition.js';
import { isOverCeiling } from './createCeilingMonitor.js';
import { expandSteps } from './steps.js';

function createRows(blocks) {
    return blocks.map(({ repeatCount, steps }) =>
        steps.map((step) => ({ step, repeatCount, completedCount: 0, doneSec: 0, doneM: 0, inGaitSec: 0 })),
    );
}

/**
 * Compares a session's `workout` with its `samples`. Each row is one step of the plan, summed over its repeats.
 * `inGaitSec` is the time spent in the planned gait. `workout.startOffsetSec` is the time trimmed from the start.
 */
export function compareWorkout({ workout, walkMaxMs, trotMaxMs }, samples) {
    const steps = expandSteps(workout.blocks);
    const rowsByBlock = createRows(workout.blocks);
    const getRow = (stepIndex) => rowsByBlock[steps[stepIndex].blockIndex][steps[stepIndex].indexInBlock];

    let position = advancePosition(steps, START_POSITION, { sec: workout.startOffsetSec, distanceM: 0 });
    let overCeilingSec = 0;

    for (const sample of samples) {
        const speedMs = sample / MILLIMETRES_PER_METRE;
        const gait = getGait(speedMs, { walkMaxMs, trotMaxMs }) ?? 'rest';
        const nextPosition = advanceOneSecond(steps, position, speedMs);

        // A second in which steps end is split between them.
        let { stepIndex, point: fromPoint } = position;
        for (const toPoint of [...nextPosition.stepEnds, nextPosition.point]) {
            if (stepIndex < steps.length) {
                const row = getRow(stepIndex);
                const durationSec = toPoint.sec - fromPoint.sec;
                row.doneSec += durationSec;
                row.doneM += toPoint.distanceM - fromPoint.distanceM;
                row.inGaitSec += gait === row.step.gait ? durationSec : 0;
                row.completedCount += stepIndex < nextPosition.stepIndex ? 1 : 0;
            }
            stepIndex += 1;
            fromPoint = toPoint;
        }

        overCeilingSec += isOverCeiling(speedMs, workout.speedCeilingMs) ? 1 : 0;
        position = nextPosition;
    }

    const rows = rowsByBlock.flat();
    const doneSec = sumField(rows, 'doneSec');
    return {
        rows,
        stepCount: steps.length,
        completedCount: sumField(rows, 'completedCount'),
        inGaitFraction: doneSec > 0 ? sumField(rows, 'inGaitSec') / doneSec : null,
        overCeilingSec,
    };
}
