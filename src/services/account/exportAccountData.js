import { toCalendarDate } from '../../utils/calendarDate.js';

const EXPORT_FORMAT_VERSION = 1;
const PAGE_TIMEOUT_MILLIS = 300_000;

const FORMAT_NOTES =
    'Instants are milliseconds since 1970 (UTC). Distances are metres, weights kilograms, and fields ending in Ms ' +
    'metres per second. samples is base64 of little-endian 16-bit millimetres, one per active second.';

/**
 * Shares one JSON file with the server's records and those that have not uploaded yet. Each page is appended as it
 * arrives, so memory use does not depend on the account's size. `onProgress` receives the running record count.
 */
export async function exportAccountData({ user, store, callFunction, files, clock, onProgress = () => {} }) {
    // Read before the pages: a record that uploads meanwhile then appears twice, and not never.
    const unsentRecords = await store.listUnsentRecords();
    const writer = files.createTextWriter(`Trotwell data ${toCalendarDate(clock.now())}.json`);
    const header = {
        formatVersion: EXPORT_FORMAT_VERSION,
        formatNotes: FORMAT_NOTES,
        exportedAt: clock.now(),
        account: user,
    };
    await writer.append(`{"export":${JSON.stringify(header)},\n"records":[`);

    let recordCount = 0;
    let cursor = null;
    do {
        const page = await callFunction('exportMyData', { cursor }, { timeoutMillis: PAGE_TIMEOUT_MILLIS });
        const lines = page.records.map(
            (record, index) => `${recordCount + index > 0 ? ',' : ''}\n${JSON.stringify(record)}`,
        );
        await writer.append(lines.join(''));
        recordCount += page.records.length;
        cursor = page.nextCursor;
        onProgress(recordCount);
    } while (cursor);

    await writer.append(`\n],\n"unsentRecords":${JSON.stringify(unsentRecords)}}\n`);
    await writer.share('application/json');
    return recordCount;
}
