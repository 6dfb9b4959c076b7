import { DEFAULT_THRESHOLDS } from '../../../functions/shared/schemas/dog.js';
import { getGait } from './gait.js';

test.each([
    [0.299, null],
    [0.3, 'walk'],
    [1.799, 'walk'],
    [1.8, 'trot'],
    [3.999, 'trot'],
    [4, 'run'],
])('%f m/s is gait %s', (speedMs, expectedGait) => {
    expect(getGait(speedMs, DEFAULT_THRESHOLDS)).toBe(expectedGait);
});
