import '@expo/metro-runtime';
import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { disableNetwork } from 'firebase/firestore';
import { Platform, StyleSheet, View } from 'react-native';

import firebaseConfig from '../firebase.json';
import App from '../src/App.jsx';
import { createAppServices } from '../src/services/createAppServices.js';
import { createSwitchableNetwork } from './createSwitchableNetwork.js';
import { connectEmulators } from './emulatorProject.js';
import { createFakeCrashReporter } from './fakes/createFakeCrashReporter.js';
import { createFakePushGateway } from './fakes/createFakePushGateway.js';
import DevPanel from './panel/DevPanel.jsx';
import { addDemoSensors } from './simulator/demoSensors.js';

// `{ emulatorHosts, textScale }`, set by the browser test and the screenshot script before the page loads.
const scriptOptions = globalThis.trotwellScriptOptions;

/** Some native modules throw on import in a browser, so only the running platform's adapters are loaded. */
function createPlatformAdapters() {
    if (Platform.OS === 'web') {
        const { createBrowserAdapters } = require('./browser/createBrowserAdapters.js');
        return createBrowserAdapters(scriptOptions);
    }
    const { createDevPhoneAdapters } = require('./createDevPhoneAdapters.js');
    return createDevPhoneAdapters();
}

/** The emulators run on the computer that serves the bundle. */
function getDefaultEmulatorHosts() {
    const [host] = (Constants.expoConfig.hostUri ?? '127.0.0.1').split(':');
    const { auth, firestore, functions } = firebaseConfig.emulators;
    return {
        auth: `${host}:${auth.port}`,
        firestore: `${host}:${firestore.port}`,
        functions: `${host}:${functions.port}`,
    };
}

const { simulator, ...platformAdapters } = createPlatformAdapters();
const adapters = {
    ...platformAdapters,
    crashReporter: createFakeCrashReporter({ onReport: console.error }),
    network: createSwitchableNetwork(platformAdapters.network),
    pushGateway: createFakePushGateway(),
};
addDemoSensors(simulator);
connectEmulators(adapters.firebase, scriptOptions?.emulatorHosts ?? getDefaultEmulatorHosts());

const services = createAppServices(adapters);
const navigationRef = createNavigationContainerRef();

globalThis.trotwellDev = {
    adapters,
    simulator,
    navigationRef,
    disconnect: () => disableNetwork(adapters.firebase.firestore),
    /** The app's services and the open account's, merged as `useServices` returns them. */
    get services() {
        return { ...services, ...services.activeAccount.getSnapshot().accountServices };
    },
};

registerRootComponent(function DevRoot() {
    return (
        <View style={styles.root}>
            <App adapters={adapters} services={services} navigationRef={navigationRef} />
            {!scriptOptions && (
                <DevPanel simulator={simulator} network={adapters.network} pushGateway={adapters.pushGateway} />
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    root: { flex: 1 },
});
