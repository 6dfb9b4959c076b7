export const MISSING_VALUE = '–';

function splitSeconds(totalSec) {
    return { hours: Math.floor(totalSec / 3600), minutes: Math.floor(totalSec / 60) % 60, seconds: totalSec % 60 };
}

const padDigits = (value) => String(value).padStart(2, '0');

/** Formats whole seconds as a stopwatch does: '0:23', '12:48', '1:02:03'. */
export function formatClock(durationSec) {
    if (!Number.isFinite(durationSec)) {
        return MISSING_VALUE;
    }
    const { hours, minutes, seconds } = splitSeconds(Math.floor(durationSec));
    return hours > 0 ? `${hours}:${padDigits(minutes)}:${padDigits(seconds)}` : `${minutes}:${padDigits(seconds)}`;
}

/** Formats a duration to the nearest minute, or in seconds under a minute: '45 s', '20 min', '1 h 5 min'. */
export function formatDuration(durationSec) {
    if (!Number.isFinite(durationSec)) {
        return MISSING_VALUE;
    }
    if (durationSec < 60) {
        return `${Math.floor(durationSec)} s`;
    }
    const { hours, minutes } = splitSeconds(Math.round(durationSec / 60) * 60);
    return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}
