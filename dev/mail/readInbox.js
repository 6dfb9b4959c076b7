import { DEFAULT_MAIL_PORTS } from './startMailServer.js';

/** Resolves the mail that the running mail server has received for `address`, oldest first. */
export async function readInbox(address) {
    const inboxPort = process.env.MAIL_INBOX_PORT ?? DEFAULT_MAIL_PORTS.inboxPort;
    const response = await fetch(`http://127.0.0.1:${inboxPort}/?to=${encodeURIComponent(address)}`);
    return response.json();
}
