import { AppState } from 'react-native';

import { createObservable } from '../utils/createObservable.js';

// iOS reports 'inactive' under a system dialog or Control Centre, while the app is still on screen.
const isActiveState = (state) => state !== 'background';

export function createAppState() {
    const { subscribe, getSnapshot, setSnapshot } = createObservable({
        isActive: isActiveState(AppState.currentState),
    });

    AppState.addEventListener('change', (state) => {
        if (isActiveState(state) !== getSnapshot().isActive) {
            setSnapshot({ isActive: isActiveState(state) });
        }
    });

    return { subscribe, getSnapshot };
}
