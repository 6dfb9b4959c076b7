import { createFakeAppState } from './createFakeAppState.js';
import { createFakeClipboard } from './createFakeClipboard.js';
import { createFakeCrashReporter } from './createFakeCrashReporter.js';
import { createFakeFiles } from './createFakeFiles.js';
import { createFakeHaptics } from './createFakeHaptics.js';
import { createFakeImagePicker } from './createFakeImagePicker.js';
import { createFakeKeepAlive } from './createFakeKeepAlive.js';
import { createFakeKeepAwake } from './createFakeKeepAwake.js';
import { createFakeLinks } from './createFakeLinks.js';
import { createFakeLocale } from './createFakeLocale.js';
import { createFakeNetwork } from './createFakeNetwork.js';
import { createFakePushGateway } from './createFakePushGateway.js';
import { createFakeSensor } from './createFakeSensor.js';
import { createFakeSpeech } from './createFakeSpeech.js';
import { createFakeStorage } from './createFakeStorage.js';
import { createFakeSystemAppearance } from './createFakeSystemAppearance.js';
import { createFakeSystemSettings } from './createFakeSystemSettings.js';

/** Returns a fake of every adapter except `firebase` and `DatePicker`. */
export function createFakeAdapters({ clock, platform = 'ios' }) {
    return {
        appInfo: { version: '1.0.0', platform, storeUrl: 'https://store.example.com/trotwell' },
        appState: createFakeAppState(),
        clipboard: createFakeClipboard(),
        clock,
        crashReporter: createFakeCrashReporter(),
        createId: () => crypto.randomUUID(),
        files: createFakeFiles(),
        haptics: createFakeHaptics(),
        imagePicker: createFakeImagePicker(),
        keepAlive: createFakeKeepAlive(),
        keepAwake: createFakeKeepAwake(),
        links: createFakeLinks(),
        locale: createFakeLocale(),
        network: createFakeNetwork(),
        pushGateway: createFakePushGateway(),
        sensor: createFakeSensor({ clock }),
        speech: createFakeSpeech(),
        storage: createFakeStorage(),
        systemAppearance: createFakeSystemAppearance(),
        systemSettings: createFakeSystemSettings(),
    };
}
