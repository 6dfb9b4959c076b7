import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while any tag is active. */
export function createKeepAwake() {
    // Both calls reject on Android once the activity is destroyed, when there is no screen to keep on.
    return {
        activate: (tag) => activateKeepAwakeAsync(tag).catch(() => {}),
        deactivate: (tag) => deactivateKeepAwake(tag).catch(() => {}),
    };
}
