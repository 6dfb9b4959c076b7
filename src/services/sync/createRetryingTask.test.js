import { createFakeClock } from '../../../dev/fakes/createFakeClock.js';
import { createRetryingTask } from './createRetryingTask.js';

/** Creates a task that records the second of each run, and rejects until `succeed()` is called. */
function createFailingTask({ canRun = () => true } = {}) {
    const clock = createFakeClock();
    const runSeconds = [];
    let isFailing = true;
    async function task() {
        runSeconds.push(clock.getMonotonicMillis() / 1000);
        if (isFailing) {
            throw new Error('Simulated failure');
        }
    }
    const retryingTask = createRetryingTask({ clock, task, canRun, onError: () => {} });
    return { ...retryingTask, clock, runSeconds, succeed: () => (isFailing = false) };
}

test('backs off from 5 s to 5 min', async () => {
    const { requestRun, clock, runSeconds } = createFailingTask();

    requestRun();
    await clock.advanceAsync(915_000);

    const delays = runSeconds.slice(1).map((second, index) => second - runSeconds[index]);
    expect(delays).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
});

test('requestRun does not cut a backoff short', async () => {
    const { requestRun, runSeconds } = createFailingTask();
    await requestRun();

    await requestRun();

    expect(runSeconds).toEqual([0]);
});

test('runNow runs at once and starts the backoff over', async () => {
    const { requestRun, runNow, clock, runSeconds } = createFailingTask();
    requestRun();
    await clock.advanceAsync(16_000);

    runNow();
    await clock.advanceAsync(5_000);

    expect(runSeconds).toEqual([0, 5, 15, 16, 21]);
});

test('stops retrying after a success', async () => {
    const { requestRun, succeed, clock, runSeconds } = createFailingTask();
    await requestRun();
    succeed();

    await clock.advanceAsync(600_000);

    expect(runSeconds).toEqual([0, 5]);
});

test('does not run while canRun is false', async () => {
    const { runNow, runSeconds } = createFailingTask({ canRun: () => false });

    await runNow();

    expect(runSeconds).toEqual([]);
});

test('requests during a run share one further run', async () => {
    const clock = createFakeClock();
    const task = jest.fn(() => new Promise((resolve) => clock.setTimer(resolve, 1000)));
    const { requestRun } = createRetryingTask({ clock, task, canRun: () => true, onError: () => {} });
    requestRun();
    await clock.advanceAsync(500);

    requestRun();
    requestRun();
    await clock.advanceAsync(5000);

    expect(task).toHaveBeenCalledTimes(2);
});
