import { getUnits } from '../../utils/units.js';

const kilometresPerHour = getUnits({ unitsDistance: 'km' }).speed;

const createStep = (gait, minutes) => ({ gait, durationSec: minutes * 60, distanceM: null });
const createBlock = (repeatCount, ...steps) => ({ repeatCount, steps });
const createWalkBlock = (minutes) => createBlock(1, createStep('walk', minutes));

/** Each template starts with a warm-up walk and ends with a cool-down walk. */
export const WORKOUT_TEMPLATES = [
    {
        id: 'first-session',
        name: 'First session',
        blocks: [createBlock(3, createStep('walk', 1), createStep('rest', 0.5)), createWalkBlock(1.5)],
        speedCeilingMs: kilometresPerHour.toSi(8),
    },
    {
        id: 'easy-conditioning',
        name: 'Easy conditioning',
        blocks: [
            createWalkBlock(4),
            createBlock(1, createStep('trot', 5), createStep('walk', 2), createStep('trot', 5)),
            createWalkBlock(4),
        ],
        speedCeilingMs: null,
    },
    {
        id: 'intervals',
        name: 'Intervals',
        blocks: [
            createBlock(1, createStep('walk', 3), createStep('trot', 2)),
            createBlock(4, createStep('run', 0.5), createStep('trot', 1.5)),
            createWalkBlock(4),
        ],
        speedCeilingMs: null,
    },
    {
        id: 'rehab-walk',
        name: 'Rehab walk',
        blocks: [
            createWalkBlock(2),
            createBlock(1, createStep('rest', 1), createStep('walk', 4), createStep('rest', 1)),
            createWalkBlock(2),
        ],
        speedCeilingMs: kilometresPerHour.toSi(5),
    },
];

export const BLANK_WORKOUT = { name: '', blocks: [createWalkBlock(3)], speedCeilingMs: null };
