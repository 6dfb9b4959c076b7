import { useMemo } from 'react';

import { usePreferences } from './usePreferences.js';
import { useRecords } from './useRecords.js';

/** Returns `{ status, treadmills, retry }`: the treadmills by nickname, each with this phone's `sensorId` or null. */
export function useTreadmills() {
    const { status, records, retry } = useRecords('treadmill');
    const { sensorIdByTreadmillId } = usePreferences().preferences;

    const treadmills = useMemo(
        () =>
            records
                .map((record) => ({ ...record, sensorId: sensorIdByTreadmillId[record.id] ?? null }))
                .sort((first, second) => first.nickname.localeCompare(second.nickname, undefined, { numeric: true })),
        [records, sensorIdByTreadmillId],
    );
    return { status, treadmills, retry };
}
