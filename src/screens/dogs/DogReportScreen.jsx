import { useCallback } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import DogAccessGuard from '../../components/dogs/DogAccessGuard.jsx';
import ReportPeriodFields from '../../components/dogs/ReportPeriodFields.jsx';
import ReportPreviewCard from '../../components/dogs/ReportPreviewCard.jsx';
import ShareScopeBanner from '../../components/dogs/ShareScopeBanner.jsx';
import PdfButtons from '../../components/export/PdfButtons.jsx';
import SyncBanner from '../../components/sync/SyncBanner.jsx';
import ErrorState from '../../components/ui/ErrorState.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import RowCard from '../../components/ui/RowCard.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { getPeriodRange, limitPeriod, resolvePeriod } from '../../domain/dog/reportPeriod.js';
import { useAction } from '../../hooks/useAction.js';
import { useHideBeforeAt } from '../../hooks/useHideBeforeAt.js';
import { useSessionQuery } from '../../hooks/useSessionQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { CSV_MIME_TYPE } from '../../services/export/csv.js';
import { exportDogReport, exportDogSessions } from '../../services/export/dogExports.js';
import { toCalendarDate } from '../../utils/calendarDate.js';

const TITLE = 'Export';
const DEFAULT_CHOICE = { preset: 'quarter' };

function usePeriodSessions(dogId, { fromDate, toDate }) {
    const loadSessions = useCallback(
        (store) => store.loadSessions({ dogId, ...getPeriodRange({ fromDate, toDate }) }),
        [dogId, fromDate, toDate],
    );
    return useSessionQuery(dogId, loadSessions);
}

function DogReport({ dog }) {
    const { files } = useAdapters();
    const { store } = useServices();
    const formatter = useFormatter();
    const todayMillis = useToday();
    const todayDate = toCalendarDate(todayMillis);
    const hideBeforeAt = useHideBeforeAt(dog);
    const { control } = useForm({
        defaultValues: { ...DEFAULT_CHOICE, ...resolvePeriod(DEFAULT_CHOICE, todayMillis) },
    });
    const period = limitPeriod(resolvePeriod(useWatch({ control }), todayMillis), hideBeforeAt);
    const { status, data: sessions, retry } = usePeriodSessions(dog.id, period);
    const exportOptions = { store, dog, period, todayDate, formatter };

    const [shareCsv] = useAction(
        async () => {
            const { fileName, text } = await exportDogSessions(exportOptions);
            await files.shareText(fileName, text, CSV_MIME_TYPE);
        },
        () => 'The spreadsheet couldn’t be made. Please try again.',
    );

    return (
        <Screen
            title={TITLE}
            subtitle={dog.name}
            footer={status !== 'error' && <PdfButtons createPdf={() => exportDogReport(exportOptions)} />}
        >
            <SyncBanner />
            <ShareScopeBanner dog={dog} />
            <ReportPeriodFields control={control} todayDate={todayDate} />
            {status === 'error' ? (
                <ErrorState onRetry={retry} />
            ) : (
                <ReportPreviewCard dog={dog} period={period} sessions={sessions} />
            )}
            {sessions?.length > 0 && (
                <RowCard>
                    <ListRow
                        icon="grid"
                        tone="success"
                        title="Share as a spreadsheet"
                        subtitle="A CSV file with one row per session"
                        onPress={shareCsv}
                    />
                </RowCard>
            )}
        </Screen>
    );
}

export default function DogReportScreen({ route }) {
    return (
        <DogAccessGuard dogId={route.params.dogId} title={TITLE}>
            {(dog) => <DogReport dog={dog} />}
        </DogAccessGuard>
    );
}
