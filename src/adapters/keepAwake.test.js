import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createKeepAwake } from './keepAwake.js';

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(async () => {}),
    deactivateKeepAwake: jest.fn(async () => {}),
}));

test('activates and deactivates by tag', async () => {
    const keepAwake = createKeepAwake();

    await keepAwake.activate('live');
    await keepAwake.deactivate('live');

    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('live');
    expect(deactivateKeepAwake).toHaveBeenCalledWith('live');
});

test('resolves when Android has no activity', async () => {
    deactivateKeepAwake.mockRejectedValueOnce(new Error('The current activity is not available'));

    await expect(createKeepAwake().deactivate('live')).resolves.toBeUndefined();
});
