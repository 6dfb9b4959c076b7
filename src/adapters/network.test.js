import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createNetwork } from './network.js';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

const CONNECTED = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const DISCONNECTED = { type: 'NONE', isConnected: false, isInternetReachable: false };

const emitState = (networkState) => addNetworkStateListener.mock.lastCall[0](networkState);
const waitForInitialQuery = () => new Promise(setImmediate);

beforeEach(() => getNetworkStateAsync.mockResolvedValue(CONNECTED));

test('goes offline when the app launches without a connection', async () => {
    getNetworkStateAsync.mockResolvedValue(DISCONNECTED);
    const network = createNetwork();

    await waitForInitialQuery();

    expect(network.getSnapshot().isOnline).toBe(false);
});

test('stays online when the initial query fails', async () => {
    getNetworkStateAsync.mockRejectedValue(new Error('Unable to access network information'));
    const network = createNetwork();

    await waitForInitialQuery();

    expect(network.getSnapshot().isOnline).toBe(true);
});

test('a slow initial query does not overwrite a later event', async () => {
    const network = createNetwork();

    emitState(DISCONNECTED);
    await waitForInitialQuery();

    expect(network.getSnapshot().isOnline).toBe(false);
});

test('treats Wi-Fi without internet as offline', () => {
    const network = createNetwork();

    emitState({ ...CONNECTED, isInternetReachable: false });

    expect(network.getSnapshot().isOnline).toBe(false);
});

test('notifies only when isOnline changes', () => {
    const listener = jest.fn();
    createNetwork().subscribe(listener);

    [CONNECTED, DISCONNECTED, DISCONNECTED, CONNECTED, { ...CONNECTED, type: 'CELLULAR' }].forEach(emitState);

    expect(listener.mock.calls).toEqual([[{ isOnline: false }], [{ isOnline: true }]]);
});
