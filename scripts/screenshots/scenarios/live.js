const RAMP_SEC = 8;

/** Plays stretches of [durationSec, speedMs], with a ramp into each and the small variation of a real dog. */
function playStretches({ evaluate }, sensorId, stretches) {
    let speedMs = 0;
    const profile = stretches.flatMap(([durationSec, targetMs]) =>
        Array.from({ length: Math.ceil(durationSec / RAMP_SEC) }, (_, index) => {
            const segment = {
                durationSec: RAMP_SEC,
                speedMs,
                endSpeedMs: targetMs * (1 + 0.035 * Math.sin(index * 1.3)),
            };
            speedMs = segment.endSpeedMs;
            return segment;
        }),
    );
    return evaluate(({ simulator }, input) => simulator.getSensor(input.sensorId).playProfile(input.profile), {
        sensorId,
        profile,
    });
}

function startSession({ evaluate }, dog, treadmill) {
    return evaluate(({ services }, options) => services.recording.startSession(options), {
        dog: { ...dog, sessions: undefined },
        treadmill,
    });
}

const INTERVALS = [
    [130, 1.45],
    [110, 2.9],
    [50, 5.2],
    [80, 2.8],
    [24, 0],
    [70, 3],
    [50, 5.5],
    [600, 3.1],
];

export const scenarios = [
    {
        name: 'session',
        async run(driver) {
            const { seed, press, capture, waitForText, advanceClock, setSpeed } = driver;
            const { sensorId } = seed.treadmills.garage;
            await press('Start session');
            await waitForText(/Sensor connected/);
            await capture('live-waiting');
            await playStretches(driver, sensorId, INTERVALS);
            await advanceClock(590);
            await capture('live-session');
            await setSpeed(sensorId, 0);
            await advanceClock(14);
            await press('Stop');
            await capture('live-paused');
            await press('Finish');
            await capture('live-finish');
            await press('Cancel');
            await press('Discard');
            await capture('live-discard');
            await press('Cancel');
            await press('Back');
            await capture('live-bar');
        },
    },
    {
        name: 'several',
        async run(driver) {
            const { seed, navigate, evaluate, capture, advanceClock, setSpeed, press } = driver;
            const { dogs, treadmills } = seed;
            await startSession(driver, dogs.juno, treadmills.garage);
            const brunoId = await startSession(driver, dogs.bruno, treadmills.van);
            const pipId = await startSession(driver, dogs.pip, treadmills.carpet);
            await advanceClock(3);
            await playStretches(driver, treadmills.garage.sensorId, INTERVALS);
            await playStretches(driver, treadmills.van.sensorId, [[700, 2.3]]);
            await playStretches(driver, treadmills.carpet.sensorId, [[400, 1.4]]);
            await advanceClock(410);
            await setSpeed(treadmills.carpet.sensorId, 0);
            await evaluate(({ services }, id) => services.recording.pause(id), pipId);
            await advanceClock(150);
            await evaluate(({ simulator }, id) => simulator.getSensor(id).setReachable(false), treadmills.van.sensorId);
            await advanceClock(8);
            await navigate('LiveOverview');
            await capture('live-overview');
            await navigate('LiveSession', { recordingId: brunoId });
            await capture('live-sensor-lost');
            await press('Back');
            await press('Back');
            await capture('live-bar-several');
        },
    },
    {
        name: 'problems',
        async run({ seed, press, evaluate, capture, advanceClock, setSpeed, waitForText }) {
            const { sensorId } = seed.treadmills.garage;
            await evaluate(({ adapters }) => adapters.keepAlive.setPermission('undetermined'));
            await press('Start session');
            await waitForText('Record with the screen off');
            await capture('live-background-permission');
            await press('Not now');
            await setSpeed(sensorId, 1.57);
            await advanceClock(5);
            await press('Stop');
            await press('Finish');
            await capture('live-short-session');
            await press('Cancel');
            await press('Resume');
            await evaluate(({ adapters, simulator }, id) => {
                simulator.getSensor(id).setBatteryPercent(12);
                adapters.storage.setItem = () => Promise.reject(new Error('Simulated full storage'));
                adapters.crashReporter.reportError = () => {};
            }, sensorId);
            await advanceClock(90);
            await capture('live-problems', { height: 1120 });
        },
    },
    {
        name: 'unattended',
        async run({ seed, press, evaluate, capture, advanceClock, setSpeed, waitForText, findByText }) {
            const { garage, van } = seed.treadmills;
            await press('Start session');
            await setSpeed(garage.sensorId, 2.4);
            await advanceClock(300);
            await setSpeed(garage.sensorId, 0);
            await advanceClock(620);
            await capture('live-auto-paused');
            await evaluate(({ simulator }, id) => simulator.getSensor(id).setReachable(false), van.sensorId);
            await press('Add another dog');
            await capture('live-add-dog');
            await findByText('Bruno').click();
            await findByText('Van mill').click();
            await waitForText('Connecting');
            await advanceClock(15);
            await capture('live-unreachable');
        },
    },
    {
        name: 'small',
        width: 320,
        height: 568,
        textScale: 2,
        async run(driver) {
            const { seed, navigate, capture, advanceClock, setSpeed, press } = driver;
            const name = 'Lady Wilhelmina Featherstonehaugh of the Northern Highlands';
            await startSession(driver, { ...seed.dogs.juno, name }, seed.treadmills.garage);
            await advanceClock(3);
            await setSpeed(seed.treadmills.garage.sensorId, 5.9);
            await advanceClock(3700);
            await navigate('LiveSession');
            await capture('live-small-large-text');
            await press('Stop');
            await navigate('LiveOverview');
            await capture('live-overview-small-large-text');
        },
    },
];
