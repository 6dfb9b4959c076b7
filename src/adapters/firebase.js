import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export function createFirebase({ firebaseConfig, persistence, appName }) {
    const app = initializeApp(firebaseConfig, appName);

    return {
        app,
        auth: initializeAuth(app, { persistence }),
        // The default cache keeps documents after their query ends, also across a change of account.
        firestore: initializeFirestore(app, {
            localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
        }),
        functions: getFunctions(app),
    };
}
