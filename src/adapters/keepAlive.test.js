import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid } from 'react-native';

import { locationState, resetLocationState } from '../../tests/support/fakeExpoLocation.js';
import { setPlatform } from '../../tests/support/setPlatform.js';
import { createKeepAlive } from './keepAlive.js';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => require('../../tests/support/fakeExpoLocation.js').fakeExpoLocation);

const definedTaskCount = defineTask.mock.calls.length;

beforeEach(() => {
    jest.restoreAllMocks();
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    setPlatform('android', 34);
    resetLocationState({ accuracy: 'coarse' });
});

test('defines its task when the module loads', () => {
    expect(definedTaskCount).toBe(1);
});

test('starts a foreground service at the lowest accuracy, with approximate location', async () => {
    expect(await createKeepAlive().start()).toBe('running');
    expect(locationState.taskOptions).toMatchObject({
        accuracy: 1,
        foregroundService: { notificationTitle: 'Trotwell is recording' },
    });
});

test.each([
    ['permission-missing', { accuracy: 'none' }],
    ['location-off', { accuracy: 'fine', isLocationOn: false }],
    ['failed', { accuracy: 'fine', isForegrounded: false }],
])('resolves %s, without a prompt, for %j', async (expectedResult, state) => {
    resetLocationState(state);

    expect(await createKeepAlive().start()).toBe(expectedResult);
    expect(locationState.promptCount).toBe(0);
});

test('stops a task that an earlier process left registered', async () => {
    await createKeepAlive().start();

    await createKeepAlive().stop();

    expect(locationState.taskOptions).toBeNull();
});

test('stops a service whose start is still in progress', async () => {
    const keepAlive = createKeepAlive();

    await Promise.all([keepAlive.start(), keepAlive.stop()]);

    expect(locationState.taskOptions).toBeNull();
});

test('goes from undetermined through denied to blocked', async () => {
    resetLocationState({ promptAnswer: 'none' });
    const keepAlive = createKeepAlive();

    expect([
        await keepAlive.getPermission(),
        await keepAlive.requestPermission(),
        await keepAlive.requestPermission(),
    ]).toEqual(['undetermined', 'denied', 'blocked']);
});

test.each([
    [32, 0],
    [33, 1],
])('on API level %i asks %i times for notifications, which are optional', async (level, count) => {
    setPlatform('android', level);

    expect(await createKeepAlive().requestPermission()).toBe('granted');
    expect(PermissionsAndroid.request).toHaveBeenCalledTimes(count);
});

test.each([
    [false, 'undetermined'],
    [true, 'granted'],
])('with location granted and notifications %s, reports %s', async (hasNotifications, expectedPermission) => {
    PermissionsAndroid.check.mockResolvedValue(hasNotifications);

    expect(await createKeepAlive().getPermission()).toBe(expectedPermission);
});

test('uses no location on iOS', async () => {
    setPlatform('ios', '18.0');
    resetLocationState();
    const keepAlive = createKeepAlive();

    await keepAlive.requestPermission();

    expect(await keepAlive.start()).toBe('running');
    expect(locationState).toMatchObject({ promptCount: 0, taskOptions: null });
});
