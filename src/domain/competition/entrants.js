function getComparisonKey(text) {
    return text.toLowerCase();
}

/** Returns the key that makes 'Small' and 'small' one class, or null for an entrant without a class. */
export function getClassKey(className) {
    return className ? getComparisonKey(className) : null;
}

/** Returns each class once, in order of entry, spelled as its first entrant has it. */
export function listClassNames(entrants) {
    const classNameByKey = new Map();
    for (const { className } of [...entrants].sort((first, second) => first.entryNumber - second.entryNumber)) {
        if (className && !classNameByKey.has(getClassKey(className))) {
            classNameByKey.set(getClassKey(className), className);
        }
    }
    return [...classNameByKey.values()];
}

/** Adds `displayName` and `hasDuplicateName`. Entrants that share a name get their entry number: 'Max #2', 'Max #7'. */
export function addDisplayNames(entrants) {
    const countByName = new Map();
    for (const entrant of entrants) {
        const key = getComparisonKey(entrant.name);
        countByName.set(key, (countByName.get(key) ?? 0) + 1);
    }
    return entrants.map((entrant) => {
        const hasDuplicateName = countByName.get(getComparisonKey(entrant.name)) > 1;
        const displayName = hasDuplicateName ? `${entrant.name} #${entrant.entryNumber}` : entrant.name;
        return { ...entrant, displayName, hasDuplicateName };
    });
}

/** Returns entrant fields for `entries` (`{ name, className?, dogId? }`), numbered and queued after `existingEntrants`. */
export function createEntrantFields(entries, existingEntrants) {
    const lastEntryNumber = Math.max(0, ...existingEntrants.map((entrant) => entrant.entryNumber));
    const lastQueuePos = Math.max(0, ...existingEntrants.map((entrant) => entrant.queuePos));
    return entries.map(({ name, className = null, dogId = null }, index) => ({
        name,
        className,
        dogId,
        entryNumber: lastEntryNumber + index + 1,
        queuePos: lastQueuePos + index + 1,
        plannedRunCount: 1,
        isWithdrawn: false,
    }));
}
