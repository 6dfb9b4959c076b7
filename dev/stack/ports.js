import { once } from 'node:events';
import { createServer } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

async function listen(port) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening');
    return server;
}

const close = (server) => once(server.close(), 'close');

export async function isPortFree(port) {
    try {
        await close(await listen(port));
        return true;
    } catch {
        return false;
    }
}

/** Returns an object with a distinct free port for each of `names`. */
export async function findFreePorts(names) {
    const servers = await Promise.all(names.map(() => listen(0)));
    const ports = Object.fromEntries(names.map((name, index) => [name, servers[index].address().port]));
    await Promise.all(servers.map(close));
    return ports;
}
