import Bugsnag from '@bugsnag/expo';
import * as SecureStore from 'expo-secure-store';
import { createCrashReporter } from './crashReporter.js';

const mockPayloads = [];

// Everything but the transport is the real SDK.
jest.mock('@bugsnag/delivery-expo', () => () => ({
    sendEvent: (payload) => mockPayloads.push(JSON.stringify(payload)),
    sendSession: (payload) => mockPayloads.push(JSON.stringify(payload)),
}));
jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));

const API_KEY = '0'.repeat(32);

// The SDK starts once per process, so the failed start has to come first.
test('launches when the keychain throws', () => {
    SecureStore.getItem.mockImplementationOnce(() => {
        throw new Error('Keychain is unavailable');
    });

    createCrashReporter({ apiKey: API_KEY }).reportError(new Error('Failure'));

    expect(Bugsnag.isStarted()).toBe(false);
});

describe('once started', () => {
    let crashReporter;

    beforeAll(() => {
        crashReporter = createCrashReporter({ apiKey: API_KEY });
    });

    async function reportAndGetPayload(error) {
        crashReporter.reportError(error);
        await new Promise(setImmediate);
        return mockPayloads.pop();
    }

    test('sends nothing without an error', () => {
        expect(mockPayloads).toEqual([]);
    });

    test("sends an error's class, code and stack", async () => {
        const payload = await reportAndGetPayload(
            Object.assign(new TypeError('Failure'), { code: 'auth/internal-error' }),
        );

        expect(JSON.parse(payload).events[0].exceptions[0]).toMatchObject({
            errorClass: 'TypeError',
            errorMessage: 'auth/internal-error',
            stacktrace: expect.arrayContaining([
                expect.objectContaining({ file: expect.stringContaining('crashReporter') }),
            ]),
        });
    });

    test.each([
        ['a message', new Error('Juno of owner@example.com')],
        ['a multi-line message', new Error('Invalid notes:\nJuno limped\n  at owner@example.com 10:30')],
        ['a cause', new Error('Failure', { cause: { name: 'Juno', email: 'owner@example.com' } })],
        ['a thrown object', { notes: 'Juno', email: 'owner@example.com' }],
    ])('sends no user text from %s', async (_source, error) => {
        expect(await reportAndGetPayload(error)).not.toMatch(/Juno|example\.com/);
    });
});
