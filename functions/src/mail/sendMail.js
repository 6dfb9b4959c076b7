import * as logger from 'firebase-functions/logger';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import nodemailer from 'nodemailer';

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MILLIS = 8000;

const smtpHost = defineString('SMTP_HOST', { description: 'Host name of the SMTP server' });
const smtpPort = defineInt('SMTP_PORT', { description: '465 for TLS, or 587 for STARTTLS', default: 587 });
const smtpUser = defineString('SMTP_USER', { description: 'SMTP user name; empty for a relay without login' });
const smtpPassword = defineSecret('SMTP_PASSWORD');
const mailFrom = defineString('MAIL_FROM', { description: 'Sender, as in: Trotwell <invitations@example.com>' });

export const mailSecrets = [smtpPassword];

function createTransport() {
    const user = smtpUser.value();
    return nodemailer.createTransport({
        host: smtpHost.value(),
        port: smtpPort.value(),
        secure: smtpPort.value() === IMPLICIT_TLS_PORT,
        // Credentials never travel without TLS.
        ...(user && { requireTLS: true, auth: { user, pass: smtpPassword.value() } }),
        connectionTimeout: SMTP_TIMEOUT_MILLIS,
        greetingTimeout: SMTP_TIMEOUT_MILLIS,
        socketTimeout: SMTP_TIMEOUT_MILLIS,
    });
}

/** Resolves whether the SMTP server accepted `mail`. */
export async function sendMail(mail) {
    try {
        await createTransport().sendMail({ from: mailFrom.value(), ...mail });
        return true;
    } catch (error) {
        // error.message can quote the recipient's address, so it is not logged.
        logger.error('SMTP delivery failed', { code: error.code, responseCode: error.responseCode });
        return false;
    }
}
