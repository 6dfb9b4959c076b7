import { describeSession } from './describeSession.js';

test.each([
    [
        'three gaits with a main one',
        { walkSec: 380, trotSec: 615, runSec: 175, stops: 1 },
        'Juno mostly trotted, for 10 minutes, with 6 minutes of walking and 3 minutes of running, and stopped once.',
    ],
    [
        'no gait above half of the time',
        { walkSec: 300, trotSec: 240, runSec: 360, stops: 4 },
        'Juno ran for 6 minutes, with 5 minutes of walking and 4 minutes of trotting, and stopped 4 times.',
    ],
    [
        'two gaits without stops',
        { walkSec: 600, runSec: 20 },
        'Juno mostly walked, for 10 minutes, with 20 seconds of running, and never stopped.',
    ],
    ['one gait without stops', { trotSec: 1200 }, 'Juno trotted for 20 minutes without stopping.'],
    ['one gait with stops', { walkSec: 62, stops: 2 }, 'Juno walked for 1 minute and stopped twice.'],
    ['a few seconds', { walkSec: 8 }, 'Juno walked for 8 seconds without stopping.'],
    ['a duration that rounds to one hour', { trotSec: 3590 }, 'Juno trotted for 1 hour without stopping.'],
    ['hours and minutes', { trotSec: 7500 }, 'Juno trotted for 2 hours 5 minutes without stopping.'],
    ['no second in any gait', { stops: 1 }, 'Juno barely moved the belt in this session.'],
])('describes %s', (_, figures, expectedParagraph) => {
    const session = { walkSec: 0, trotSec: 0, runSec: 0, stops: 0, ...figures };

    expect(describeSession(session, 'Juno')).toBe(expectedParagraph);
});
