import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';
const MAILBOX_UNAVAILABLE_CODE = 550;

export const DEFAULT_MAIL_PORTS = { smtpPort: 2525, inboxPort: 2580 };

// RFC 2606 reserves the .invalid domain, so refusing it gives a way to make a delivery fail.
function checkRecipient({ address }, session, callback) {
    const isUndeliverable = address.endsWith('.invalid');
    const error = Object.assign(new Error(`No mailbox for ${address}`), { responseCode: MAILBOX_UNAVAILABLE_CODE });
    callback(isUndeliverable ? error : null);
}

async function parseMail(stream, envelope) {
    const { from, replyTo, subject, text, html } = await simpleParser(stream);
    const recipients = envelope.rcptTo.map(({ address }) => address);
    return { recipients, from: from?.text, replyTo: replyTo?.text, subject, text, html };
}

/**
 * Starts an SMTP server that keeps mail in memory, and an HTTP server that lists it at `/?to=ADDRESS`.
 * A port of 0 selects a free one. Resolves `{ smtpPort, inboxPort, close }`.
 */
export async function startMailServer({ smtpPort, inboxPort, onMail = () => {} }) {
    const mails = [];

    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 1000,
        onRcptTo: checkRecipient,
        onData(stream, { envelope }, callback) {
            parseMail(stream, envelope).then((mail) => {
                mails.push(mail);
                onMail(mail);
                callback();
            }, callback);
        },
    });
    smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));

    const inboxServer = createServer((request, response) => {
        const recipient = new URL(request.url, `http://${HOST}`).searchParams.get('to');
        response.setHeader('Content-Type', 'application/json');
        response.end(JSON.stringify(mails.filter(({ recipients }) => !recipient || recipients.includes(recipient))));
    });

    await once(smtpServer.listen(smtpPort, HOST), 'listening');
    await once(inboxServer.listen(inboxPort, HOST), 'listening');

    return {
        smtpPort: smtpServer.server.address().port,
        inboxPort: inboxServer.address().port,
        close: () =>
            Promise.all([smtpServer, inboxServer].map((server) => new Promise((resolve) => server.close(resolve)))),
    };
}
