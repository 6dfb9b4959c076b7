import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { parseHost } from '../../support/emulators.js';

/** Starts a TCP proxy in front of one emulator, so that a test can cut a real connection. */
export async function startLoopbackProxy(emulatorHost) {
    const sockets = new Set();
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

    const server = createServer((clientSocket) => {
        if (isCut) {
            clientSocket.destroy();
            return;
        }
        const emulatorSocket = connect(parseHost(emulatorHost));
        trackSocket(clientSocket, emulatorSocket);
        trackSocket(emulatorSocket, clientSocket);
        clientSocket.pipe(emulatorSocket);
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
        },
    };
}
