import XMLHttpRequest from 'xhr2';

// Without this flag Expo replaces the global fetch with a native module, which Jest mocks.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Firestore sends count queries through XMLHttpRequest, which React Native has and Node lacks.
globalThis.XMLHttpRequest = XMLHttpRequest;
