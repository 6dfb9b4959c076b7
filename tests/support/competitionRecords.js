import { buildEvent } from '../../src/domain/competition/buildEvent.js';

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

/** Builds the event of a running 60 s distance competition, as its creating phone sees it. */
export function buildTestEvent({ competition: overrides, entrants, runs }) {
    const device = { userId: 'user-1', deviceId: 'device-1' };
    const competition = {
        name: 'Winter Mill Sprint',
        date: '2027-01-09',
        runSec: 60,
        metric: 'distance',
        status: 'running',
        ownerId: device.userId,
        deviceId: device.deviceId,
        ...overrides,
    };
    return buildEvent({ competition, lock: null, entrants, runs, device });
}

/** Builds `entrantCount` entrants in four classes with three runs each. The results are dense, so many are near-equal. */
export function buildLargeField(entrantCount) {
    const classNames = ['Small', 'Medium', 'Large', 'Veteran'];
    const entrants = buildEntrants(Array.from({ length: entrantCount }, (_, index) => `Dog ${index + 1}`)).map(
        (entrant, index) => ({ ...entrant, className: classNames[index % classNames.length] }),
    );
    const rows = [...entrants, ...entrants, ...entrants].map(({ id }, index) => [
        id,
        380 + ((index * 7919) % 60_000) / 1000,
    ]);
    return { entrants, runs: buildRuns(rows) };
}
