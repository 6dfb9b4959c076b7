import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getRelativeError } from '../../tests/support/packetTraces.js';
import { replayTrace } from './replayTrace.js';

const TRACE_DIRECTORY = 'tests/fixtures/traces';

const traces = readdirSync(TRACE_DIRECTORY).map((fileName) => ({
    fileName,
    ...JSON.parse(readFileSync(join(TRACE_DIRECTORY, fileName), 'utf8')),
}));

test.each(traces)('$fileName is within its tolerances', (trace) => {
    const session = replayTrace(trace);

    const failures = Object.entries(trace.expected)
        .map(([field, expected]) => ({ field, actual: session[field], ...expected }))
        .filter(({ actual, value, tolerance }) => !(Math.abs(actual - value) <= tolerance));
    expect(failures).toEqual([]);
});

test('the mean distance error of the untimed traces is at most 0.3%', () => {
    const errors = traces
        .filter((trace) => !trace.durationLimitSec)
        .map((trace) => getRelativeError(replayTrace(trace).distanceM, trace.expected.distanceM.value));

    expect(errors.reduce((total, error) => total + error) / errors.length).toBeLessThanOrEqual(0.003);
});
