import { hasExpired } from '../../../functions/shared/roles.js';

/** Returns the limits of a share or invitation in one line, such as 'Sessions from 1 Dec 2026 · until 15 Jan 2027'. */
export function describeShareTerms(terms, formatter, nowMillis) {
    const { hideBefore, expiresOn } = terms;
    if (hasExpired(terms, nowMillis)) {
        return `Access ended ${formatter.formatDate(expiresOn)}`;
    }
    const sessions = hideBefore ? `Sessions from ${formatter.formatDate(hideBefore)}` : 'All sessions';
    return expiresOn ? `${sessions} · until ${formatter.formatDate(expiresOn)}` : sessions;
}
