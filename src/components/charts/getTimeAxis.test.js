import { getTimeAxis } from './getTimeAxis.js';

test.each([
    [8, ['0', '2', '4', '6', '8 s']],
    [1200, ['0', '5', '10', '15', '20 min']],
    [14_400, ['0', '1', '2', '3', '4 h']],
])('labels a session of %d s', (durationSec, expectedLabels) => {
    const { ticks, formatTick } = getTimeAxis(durationSec);

    expect(ticks.map(formatTick)).toEqual(expectedLabels);
});
