import { createActiveAccount } from './account/createActiveAccount.js';
import { createAuthService } from './auth/createAuthService.js';
import { createFunctionCaller } from './callFunction.js';
import { createAppConfig } from './createAppConfig.js';
import { createDevicePreferences } from './createDevicePreferences.js';
import { createIncomingLinks } from './createIncomingLinks.js';
import { openAccountServices } from './openAccountServices.js';
import { createSensorService } from './sensors/createSensorService.js';

/**
 * Creates the services that live as long as the process. Call it outside React: Android unmounts the root component
 * when it destroys the activity, and a recording must continue.
 */
export function createAppServices(adapters) {
    const { appInfo, appState, clock, crashReporter, createId, firebase, links, network, sensor, storage } = adapters;

    const devicePreferences = createDevicePreferences({ storage, createId });
    const auth = createAuthService({ firebaseAuth: firebase.auth, devicePreferences, clock, crashReporter });
    const appConfig = createAppConfig({
        firestore: firebase.firestore,
        devicePreferences,
        appInfo,
        clock,
        crashReporter,
    });
    const sensors = createSensorService({ sensor, clock, appState });
    const incomingLinks = createIncomingLinks({ links });
    const callFunction = createFunctionCaller({ functions: firebase.functions, network });

    const activeAccount = createActiveAccount({
        auth,
        crashReporter,
        async prepareDevice() {
            await devicePreferences.load();
            appConfig.start();
            auth.start();
        },
        openAccountServices: (userId) => openAccountServices({ userId, adapters, appServices }),
    });

    async function dispose() {
        await activeAccount.dispose();
        [auth, appConfig, sensors, incomingLinks].forEach((service) => service.dispose());
    }

    const appServices = {
        devicePreferences,
        auth,
        appConfig,
        sensors,
        incomingLinks,
        callFunction,
        activeAccount,
        dispose,
    };
    return appServices;
}
