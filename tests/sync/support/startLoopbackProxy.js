import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { parseHost } from '../../support/emulators.js';

const LISTEN_REQUEST_PATTERN = /^\w+ (\S+\/Listen\/channel)\?\S*\bSID=([^&\s]+)/;

/** Starts a TCP proxy in front of one emulator, so that a test can cut a real connection. */
export async function startLoopbackProxy(emulatorHost) {
    const sockets = new Set();
    const terminationUrls = new Set();
    let isCut = false;
    let areResponsesDropped = false;

    function trackSocket(socket, peerSocket) {
        sockets.add(socket);
        socket.setNoDelay();
        // A reset is the purpose of this proxy, and 'close' follows it.
        socket.on('error', () => {});
        socket.on('close', () => {
            sockets.delete(socket);
            peerSocket.destroy();
        });
    }

    // The emulator keeps the listeners of a WebChannel session that was cut, and runs their queries at every later write.
    function trackListenSession(chunk) {
        const [, path, sessionId] = chunk.toString('latin1').match(LISTEN_REQUEST_PATTERN) ?? [];
        if (sessionId) {
            terminationUrls.add(`http://${emulatorHost}${path}?VER=8&SID=${sessionId}&RID=0&TYPE=terminate`);
        }
    }

    const server = createServer((clientSocket) => {
        if (isCut) {
            clientSocket.destroy();
            return;
        }
        const emulatorSocket = connect(parseHost(emulatorHost));
        trackSocket(clientSocket, emulatorSocket);
        trackSocket(emulatorSocket, clientSocket);
        clientSocket.on('data', trackListenSession).pipe(emulatorSocket);
        emulatorSocket.on('data', (chunk) => areResponsesDropped || clientSocket.write(chunk));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    function cut() {
        isCut = true;
        sockets.forEach((socket) => socket.destroy());
    }

    return {
        host: `127.0.0.1:${server.address().port}`,
        cut,
        /** Requests still reach the emulator, so a write succeeds and its acknowledgement is lost. */
        dropResponses() {
            areResponsesDropped = true;
        },
        restore() {
            isCut = false;
            areResponsesDropped = false;
        },
        async close() {
            cut();
            await once(server.close(), 'close');
            await Promise.all([...terminationUrls].map((url) => fetch(url, { headers: { Connection: 'close' } })));
        },
    };
}
