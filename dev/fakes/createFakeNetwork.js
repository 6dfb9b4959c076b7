import { createObservable } from '../../src/utils/createObservable.js';

export function createFakeNetwork({ isOnline = true } = {}) {
    const { subscribe, getSnapshot, setSnapshot } = createObservable({ isOnline });
    return { subscribe, getSnapshot, setOnline: (nextIsOnline) => setSnapshot({ isOnline: nextIsOnline }) };
}
