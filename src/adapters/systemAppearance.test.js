import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance } from 'react-native';
import { createSystemAppearance } from './systemAppearance.js';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

test('holds the splash screen at creation', () => {
    createSystemAppearance();

    expect([preventAutoHideAsync.mock.calls.length, hide.mock.calls.length]).toEqual([1, 0]);
});

test.each([
    ['system', 'unspecified'],
    ['dark', 'dark'],
])('passes the preference %s as the colour scheme %s', (preference, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    createSystemAppearance().setColorScheme(preference);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
