/** Returns the entries oldest first. Of two on one date, the one saved last comes last. */
export function sortWeightEntries(weightEntries) {
    return [...weightEntries].sort((first, second) => {
        if (first.date === second.date) return first.updatedAt - second.updatedAt;
        return first.date < second.date ? -1 : 1;
    });
}

/** Returns the last entry of each date, oldest first: the points of a weight chart. */
export function listDailyWeights(weightEntries) {
    return sortWeightEntries(weightEntries).filter((entry, index, entries) => entry.date !== entries[index + 1]?.date);
}
