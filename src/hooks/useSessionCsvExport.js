import { useAdapters } from '../context/AdaptersContext.jsx';
import { useFormatter } from '../context/FormatterContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { CSV_MIME_TYPE } from '../services/export/csv.js';
import { createFileName } from '../services/export/fileName.js';
import { createSamplesCsv } from '../services/export/sessionCsv.js';
import { toCalendarDate } from '../utils/calendarDate.js';
import { useAction } from './useAction.js';

/** `exportSamples(dog, session)` shares the session's second-by-second samples as a CSV file. */
export function useSessionCsvExport() {
    const { files } = useAdapters();
    const { store } = useServices();
    const formatter = useFormatter();

    const [exportSamples, isExporting] = useAction(
        async (dog, session) => {
            const samples = await store.loadSamples(session.id);
            if (!samples) throw new Error(`No samples are stored for session ${session.id}`);

            const date = toCalendarDate(session.startedAt);
            await files.shareText(
                createFileName({ title: dog.name, kind: 'session', date, extension: 'csv' }),
                createSamplesCsv({ session, samples, formatter }),
                CSV_MIME_TYPE,
            );
        },
        () => 'The spreadsheet couldn’t be made. Please try again.',
    );

    return { exportSamples, isExporting };
}
