import { suggestThresholds } from './suggestThresholds.js';

test('a 0.38 m shoulder height suggests 1.22 and 3.05 m/s', () => {
    expect(suggestThresholds(0.38)).toEqual({ walkMaxMs: expect.closeTo(1.22), trotMaxMs: expect.closeTo(3.05) });
});
