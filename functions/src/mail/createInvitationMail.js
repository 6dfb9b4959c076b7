import escapeHtml from 'escape-html';

import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../../shared/roles.js';

const APP_LINK = 'trotwell://dogs';
const FOOTER =
    'Trotwell measures dog treadmill runs. If you don’t know the sender, ignore this email: nothing is shared unless you accept.';

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

function formatCalendarDate(calendarDate) {
    return dateFormat.format(new Date(`${calendarDate}T00:00:00Z`));
}

// Replaces line breaks, control characters and bidirectional overrides, which could forge a header or reorder the text.
function toSingleLine(text) {
    return text.replace(/[\s\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ').trim();
}

function createContent({ dogName, ownerEmail, invitedEmail, role, expiresOn, hideBefore }) {
    const name = toSingleLine(dogName);
    return {
        subject: `You’re invited to ${name}’s profile on Trotwell`,
        heading: `You’re invited to ${name}’s profile`,
        introduction: `${ownerEmail} wants to share ${name}’s treadmill training with you.`,
        terms: [
            ['Your role', `${ROLE_LABELS[role]}. ${ROLE_DESCRIPTIONS[role]}`],
            ['Sessions', hideBefore ? `From ${formatCalendarDate(hideBefore)}` : 'The whole history'],
            ['Access', expiresOn ? `Until the end of ${formatCalendarDate(expiresOn)}` : 'No end date'],
        ],
        steps: [
            'Open Trotwell on your phone, or install it from your app store.',
            `Sign in or create an account with ${invitedEmail}, and verify that address.`,
            'Go to Dogs and tap Accept.',
        ],
    };
}

function renderText({ heading, introduction, terms, steps }) {
    return [
        heading,
        introduction,
        terms.map(([label, value]) => `${label}: ${value}`).join('\n'),
        steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
        `Open Trotwell: ${APP_LINK}`,
        FOOTER,
    ].join('\n\n');
}

function renderTermRow([label, value]) {
    return `<tr>
<td valign="top" style="padding:12px 16px 12px 0;border-top:1px solid #e5e7eb;color:#4b5563;white-space:nowrap">${label}</td>
<td style="padding:12px 0;border-top:1px solid #e5e7eb;font-weight:600">${escapeHtml(value)}</td>
</tr>`;
}

// Mail clients support only tables and inline styles reliably.
function renderHtml({ subject, heading, introduction, terms, steps }) {
    return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#f5f7fb">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;color:#111827;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;word-break:break-word">
<tr><td style="padding:20px 24px;border-radius:16px 16px 0 0;background:#0f172a;color:#ffffff;font-size:20px;font-weight:800">Trotwell</td></tr>
<tr><td style="padding:24px;border-radius:0 0 16px 16px;background:#ffffff">
<h1 style="margin:0 0 8px;font-size:24px;line-height:1.25">${escapeHtml(heading)}</h1>
<p style="margin:0 0 20px;color:#4b5563">${escapeHtml(introduction)}</p>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="font-size:15px">${terms.map(renderTermRow).join('')}</table>
<a href="${APP_LINK}" style="display:block;margin:12px 0 24px;padding:14px;border-radius:14px;background:#2563eb;color:#ffffff;font-weight:700;text-align:center;text-decoration:none">Open Trotwell</a>
<p style="margin:0 0 4px;font-weight:700">How to accept</p>
<ol style="margin:0;padding-left:20px;color:#4b5563;font-size:15px">${steps.map((step) => `<li>${escapeHtml(step)}</li>`).join('')}</ol>
</td></tr>
<tr><td style="padding:16px 24px;color:#4b5563;font-size:13px">${FOOTER}</td></tr>
</table>
</body>
</html>`;
}

export function createInvitationMail(invitation) {
    const content = createContent(invitation);
    return {
        to: { address: invitation.invitedEmail },
        replyTo: { address: invitation.ownerEmail },
        subject: content.subject,
        text: renderText(content),
        html: renderHtml(content),
    };
}
