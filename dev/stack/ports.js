import { once } from 'node:events';
import { connect, createServer } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

async function listenOnFreePort() {
    const server = createServer().listen(0, LOOPBACK_HOST);
    await once(server, 'listening');
    return server;
}

/** Tries both loopback addresses, since a server that binds to 'localhost' may hold only the IPv6 one. */
export async function isPortInUse(port) {
    const socket = connect({ port, host: 'localhost', autoSelectFamily: true });
    try {
        await once(socket, 'connect');
        return true;
    } catch {
        return false;
    } finally {
        socket.destroy();
    }
}

/** Returns an object with a distinct free port for each of `names`. */
export async function findFreePorts(names) {
    const servers = await Promise.all(names.map(listenOnFreePort));
    const ports = Object.fromEntries(names.map((name, index) => [name, servers[index].address().port]));
    await Promise.all(servers.map((server) => once(server.close(), 'close')));
    return ports;
}
