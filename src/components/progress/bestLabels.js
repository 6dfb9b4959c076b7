export const BEST_LABELS = {
    longestDistance: 'Longest distance',
    longestSession: 'Longest session',
    fastestMinute: 'Fastest minute',
    biggestWeek: 'Biggest week',
};
