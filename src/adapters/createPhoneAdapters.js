import { createAppInfo } from './appInfo.js';
import { createAppState } from './appState.js';
import { createAuthPersistence } from './authPersistence.js';
import { createClipboard } from './clipboard.js';
import { createClock } from './clock.js';
import { createId } from './createId.js';
import DatePicker from './DatePicker.jsx';
import { createFiles } from './files.js';
import { createFirebase } from './firebase.js';
import { createHaptics } from './haptics.js';
import { createImagePicker } from './imagePicker.js';
import { createKeepAlive } from './keepAlive.js';
import { createKeepAwake } from './keepAwake.js';
import { createLinks } from './links.js';
import { createLocale } from './locale.js';
import { createNetwork } from './network.js';
import { createSecureStorage } from './secureStorage.js';
import { createSensor } from './sensor.js';
import { createSpeech } from './speech.js';
import { createStorage } from './storage.js';
import { createSystemAppearance } from './systemAppearance.js';
import { createSystemSettings } from './systemSettings.js';

/** Creates the adapters that release and development builds share. Each entry adds `crashReporter` and `pushGateway`. */
export function createPhoneAdapters({ firebaseConfig, appStoreId }) {
    const storage = createStorage();
    const persistence = createAuthPersistence(createSecureStorage({ storage }));

    return {
        appInfo: createAppInfo({ appStoreId }),
        appState: createAppState(),
        clipboard: createClipboard(),
        clock: createClock(),
        createId,
        DatePicker,
        files: createFiles(),
        firebase: createFirebase({ firebaseConfig, persistence }),
        haptics: createHaptics(),
        imagePicker: createImagePicker(),
        keepAlive: createKeepAlive(),
        keepAwake: createKeepAwake(),
        links: createLinks(),
        locale: createLocale(),
        network: createNetwork(),
        sensor: createSensor(),
        speech: createSpeech(),
        storage,
        systemAppearance: createSystemAppearance(),
        systemSettings: createSystemSettings(),
    };
}
