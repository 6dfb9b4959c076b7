import { browserLocalPersistence } from 'firebase/auth';
import { Dimensions } from 'react-native';

import { createAppInfo } from '../../src/adapters/appInfo.js';
import { createAppState } from '../../src/adapters/appState.js';
import { createClipboard } from '../../src/adapters/clipboard.js';
import { createClock } from '../../src/adapters/clock.js';
import { createId } from '../../src/adapters/createId.js';
import { createFirebase } from '../../src/adapters/firebase.js';
import { createLocale } from '../../src/adapters/locale.js';
import { createNetwork } from '../../src/adapters/network.js';
import { createSpeech } from '../../src/adapters/speech.js';
import { createStorage } from '../../src/adapters/storage.js';
import { EMULATOR_FIREBASE_CONFIG } from '../emulatorProject.js';
import { createFakeAdapters } from '../fakes/createFakeAdapters.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { createBrowserFiles } from './createBrowserFiles.js';
import { createBrowserImagePicker } from './createBrowserImagePicker.js';
import TypedDatePicker from './TypedDatePicker.jsx';

const CLOCK_STEP_MILLIS = 20;

/** Returns a clock that follows real time, and that a script can also fast-forward with `advance`. */
function createScriptClock() {
    const clock = createFakeClock({ startMillis: Date.now() });
    let previousMillis = Date.now();
    setInterval(() => {
        const nowMillis = Date.now();
        clock.advance(nowMillis - previousMillis);
        previousMillis = nowMillis;
    }, CLOCK_STEP_MILLIS);
    return clock;
}

/** react-native-web always reports a `fontScale` of 1, so a layout that adapts to large text would never show. */
function reportFontScale(fontScale) {
    Object.assign(Dimensions.get('window'), { fontScale });
    Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
}

/** Returns the real adapters that work in a browser, and stand-ins for the rest. */
export function createBrowserAdapters(scriptOptions) {
    const clock = scriptOptions ? createScriptClock() : createClock();
    const fakeAdapters = createFakeAdapters({ clock });
    reportFontScale(scriptOptions?.textScale ?? 1);

    return {
        ...fakeAdapters,
        appInfo: createAppInfo({ appStoreId: '0' }),
        appState: createAppState(),
        createId,
        DatePicker: TypedDatePicker,
        files: createBrowserFiles(),
        firebase: createFirebase({ firebaseConfig: EMULATOR_FIREBASE_CONFIG, persistence: browserLocalPersistence }),
        imagePicker: createBrowserImagePicker(),
        locale: createLocale(),
        network: createNetwork(),
        simulator: fakeAdapters.sensor,
        // A headless browser has no clipboard and no voice, so a script keeps their fakes.
        ...(!scriptOptions && { clipboard: createClipboard(), speech: createSpeech() }),
        storage: createStorage(),
    };
}
