import { getEventTreadmill } from '../domain/competition/eventTreadmill.js';
import { usePreferences } from './usePreferences.js';
import { useRecords } from './useRecords.js';

/** Returns `getEventTreadmill`'s result, with the `sensorId` that this phone has paired for it, or null. */
export function useEventTreadmill(competition) {
    const { records } = useRecords('treadmill');
    const { sensorIdByTreadmillId } = usePreferences().preferences;
    return {
        ...getEventTreadmill(competition, records),
        sensorId: sensorIdByTreadmillId[competition.treadmillId] ?? null,
    };
}
