import { getPeriodRange } from '../../domain/dog/reportPeriod.js';
import { createFileName } from './fileName.js';
import { createDogReportPdf } from './report/createDogReportPdf.js';
import { createSessionsCsv } from './sessionCsv.js';

async function loadPeriodRecords(store, dogId, period) {
    const [sessions, weightEntries] = await Promise.all([
        store.loadSessions({ dogId, ...getPeriodRange(period) }),
        store.loadRecords('weightEntry', dogId),
    ]);
    return { sessions, weightEntries };
}

/** Resolves to `{ fileName, html }` of the dog's report for `period`. */
export async function exportDogReport({ store, dog, period, todayDate, formatter }) {
    const records = await loadPeriodRecords(store, dog.id, period);
    const [photo] = dog.photoPath ? await store.loadRecords('photo', dog.id) : [];
    return createDogReportPdf({ dog, photoJpeg: photo?.jpeg, ...records, period, todayDate, formatter });
}

/** Resolves to `{ fileName, text }` of the CSV of the dog's sessions in `period`. */
export async function exportDogSessions({ store, dog, period, todayDate, formatter }) {
    const records = await loadPeriodRecords(store, dog.id, period);
    return {
        fileName: createFileName({ title: dog.name, kind: 'sessions', date: todayDate, extension: 'csv' }),
        text: createSessionsCsv({ dog, ...records, formatter }),
    };
}
