import { useController } from 'react-hook-form';

const MIN_KEPT_SEC = 10;
const MAX_FINE_STEP_DURATION_SEC = 300;
const COARSE_STEP_SEC = 5;

/** Returns the `start` and `end` of the kept part, bound to the correction form. Neither can pass the other. */
export function useTrimEdges(control, durationSec) {
    const { field: startField } = useController({ control, name: 'startSec' });
    const { field: endField } = useController({ control, name: 'endSec' });
    const minKeptSec = Math.min(MIN_KEPT_SEC, durationSec);
    const stepSec = durationSec > MAX_FINE_STEP_DURATION_SEC ? COARSE_STEP_SEC : 1;

    function createEdge(name, field, minSec, maxSec) {
        const moveTo = (targetSec) => field.onChange(Math.min(Math.max(Math.round(targetSec), minSec), maxSec));
        const moveBySteps = (stepCount) => moveTo(field.value + stepCount * stepSec);
        return { name, valueSec: field.value, minSec, maxSec, moveTo, moveBySteps };
    }

    return {
        start: createEdge('start', startField, 0, endField.value - minKeptSec),
        end: createEdge('end', endField, startField.value + minKeptSec, durationSec),
    };
}
