import { getAxisTicks } from './getAxisTicks.js';

test.each([
    [0, 12.8, [0, 5, 10, 15]],
    [0, 20, [0, 5, 10, 15, 20]],
    [0, 0.35, [0, 0.1, 0.2, 0.3, 0.4]],
    [19.6, 22.3, [19, 20, 21, 22, 23]],
])('covers %d to %d with round values', (min, max, expectedTicks) => {
    expect(getAxisTicks(min, max)).toEqual(expectedTicks);
});
