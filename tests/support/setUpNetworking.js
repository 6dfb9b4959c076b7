import XMLHttpRequest from 'xhr2';

// Without this flag Expo replaces the global fetch with a native module, which Jest mocks.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Firestore sends count queries through XMLHttpRequest, which React Native has and Node lacks.
globalThis.XMLHttpRequest = XMLHttpRequest;

// The emulators close sockets without notice, and Node's fetch, unlike a browser's, does not retry a request that
// it sent on a closed keep-alive socket.
const { fetch: nodeFetch, Request: NodeRequest } = globalThis;
globalThis.fetch = (resource, options) => {
    const request = new NodeRequest(resource, options);
    request.headers.set('Connection', 'close');
    return nodeFetch(request);
};
