/** Builds one entrant per name, in order. The id is the name in lower case. */
export function buildEntrants(names, overridesByName = {}) {
    return names.map((name, index) => ({
        id: name.toLowerCase(),
        name,
        className: null,
        dogId: null,
        entryNumber: index + 1,
        queuePos: index + 1,
        plannedRunCount: 1,
        isWithdrawn: false,
        ...overridesByName[name],
    }));
}

/** Builds runs from `[entrantId, distanceM, overrides?]` rows, one minute apart in the order given. */
export function buildRuns(rows) {
    return rows.map(([entrantId, distanceM, overrides], index) => ({
        id: `run-${index + 1}`,
        entrantId,
        at: Date.UTC(2027, 0, 9, 10, index),
        distanceM,
        topMs: distanceM / 50,
        activeSec: 60,
        rollerDiameterMm: 50,
        voidReason: null,
        ...overrides,
    }));
}
