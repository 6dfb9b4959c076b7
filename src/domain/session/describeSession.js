import { formatCount } from '../../utils/formatCount.js';

const GAIT_WORDS = [
    { field: 'walkSec', verb: 'walked', noun: 'walking' },
    { field: 'trotSec', verb: 'trotted', noun: 'trotting' },
    { field: 'runSec', verb: 'ran', noun: 'running' },
];

function describeDuration(durationSec) {
    if (durationSec < 60) {
        return formatCount(durationSec, 'second');
    }
    const totalMinutes = Math.round(durationSec / 60);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return [hours > 0 && formatCount(hours, 'hour'), minutes > 0 && formatCount(minutes, 'minute')]
        .filter(Boolean)
        .join(' ');
}

function describeStopCount(stops) {
    return { 1: 'once', 2: 'twice' }[stops] ?? `${stops} times`;
}

function describeOneGait({ verb, durationSec }, stops) {
    const ending = stops === 0 ? 'without stopping' : `and stopped ${describeStopCount(stops)}`;
    return `${verb} for ${describeDuration(durationSec)} ${ending}`;
}

function describeSeveralGaits([mainGait, ...otherGaits], stops) {
    const otherSec = otherGaits.reduce((totalSec, gait) => totalSec + gait.durationSec, 0);
    const verbPhrase = mainGait.durationSec > otherSec ? `mostly ${mainGait.verb},` : mainGait.verb;
    const others = otherGaits.map((gait) => `${describeDuration(gait.durationSec)} of ${gait.noun}`).join(' and ');
    const ending = stops === 0 ? 'never stopped' : `stopped ${describeStopCount(stops)}`;
    return `${verbPhrase} for ${describeDuration(mainGait.durationSec)}, with ${others}, and ${ending}`;
}

/** Returns the Summary's plain-language paragraph: the time in each gait, longest first, and the stops. */
export function describeSession(session, dogName) {
    const gaits = GAIT_WORDS.map((words) => ({ ...words, durationSec: session[words.field] }))
        .filter((gait) => gait.durationSec > 0)
        .sort((first, second) => second.durationSec - first.durationSec);

    if (gaits.length === 0) {
        return `${dogName} barely moved the belt in this session.`;
    }
    const description =
        gaits.length === 1 ? describeOneGait(gaits[0], session.stops) : describeSeveralGaits(gaits, session.stops);
    return `${dogName} ${description}.`;
}
