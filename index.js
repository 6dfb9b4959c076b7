import { registerRootComponent } from 'expo';

import { createCrashReporter } from './src/adapters/crashReporter.js';
import { createPhoneAdapters } from './src/adapters/createPhoneAdapters.js';
import { readEnvironment } from './src/adapters/environment.js';
import App from './src/App.jsx';
import { createAppServices } from './src/services/createAppServices.js';

const { bugsnagApiKey, firebaseConfig, appStoreId } = readEnvironment();

// Started first, so that it reports a failure in the set-up below.
const crashReporter = createCrashReporter({ apiKey: bugsnagApiKey });
const adapters = { ...createPhoneAdapters({ firebaseConfig, appStoreId }), crashReporter, pushGateway: null };
const services = createAppServices(adapters);

registerRootComponent(function Root() {
    return <App adapters={adapters} services={services} />;
});
