import { OVERLAP_MILLIS } from '../../../src/services/sync/downloadCursor.js';

/** Returns an array that receives the record count of each page of `type` that the phone pulls from now on. */
export function watchDownloadedPages({ store: { serverCopy } }, type) {
    const recordCounts = [];
    const { applyServerPage } = serverCopy;
    serverCopy.applyServerPage = (scope, page) => {
        if (scope.type === type) {
            recordCounts.push(page.records.length);
        }
        return applyServerPage(scope, page);
    };
    return recordCounts;
}

/** Runs the pull that ends each cursor's overlap. */
export async function settleCursors(phone) {
    phone.clock.jump(OVERLAP_MILLIS);
    await phone.synchronize();
}
