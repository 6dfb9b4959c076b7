import { createObservable } from '../../src/utils/createObservable.js';

export function createFakeAppState() {
    const { subscribe, getSnapshot, setSnapshot } = createObservable({ isActive: true });
    return { subscribe, getSnapshot, setActive: (isActive) => setSnapshot({ isActive }) };
}
