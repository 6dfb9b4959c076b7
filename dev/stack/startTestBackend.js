import { startMailServer } from '../mail/startMailServer.js';
import { startEmulators } from './startEmulators.js';

/** Starts an empty backend on free ports, so that it can run beside `npm run dev`. */
export async function startTestBackend({ addCleanup }) {
    const mailServer = await startMailServer({ smtpPort: 0, inboxPort: 0 });
    addCleanup(mailServer.close);
    process.env.MAIL_INBOX_PORT = String(mailServer.inboxPort);
    await startEmulators({ addCleanup, smtpPort: mailServer.smtpPort });
}
