import corruptCount from '../../tests/fixtures/traces/corrupt-count.json';
import mixedGaits from '../../tests/fixtures/traces/mixed-gaits.json';
import reconnect20s from '../../tests/fixtures/traces/reconnect-20s.json';
import silentAtRest from '../../tests/fixtures/traces/silent-at-rest.json';
import steadyWalk from '../../tests/fixtures/traces/steady-walk.json';

export const TRACES = [
    { label: 'Steady walk', ...steadyWalk },
    { label: 'Mixed gaits', ...mixedGaits },
    { label: 'Reconnect', ...reconnect20s },
    { label: 'Corrupt count', ...corruptCount },
    { label: 'Silent at rest', ...silentAtRest },
];
