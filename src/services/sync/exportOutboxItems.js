import { decodeSamples } from '../../domain/session/sampleCodec.js';
import { toCalendarDate } from '../../utils/calendarDate.js';
import { createFileName } from '../export/fileName.js';
import { listUnsentRecords } from '../store/outboxItems.js';

const FORMAT_NOTES =
    'Instants are milliseconds since 1970 (UTC). Fields ending in M are metres and those ending in Ms metres per ' +
    'second. samples holds the millimetres covered in each active second.';

function decodeRecordSamples(record) {
    return typeof record.samples === 'string' ? { ...record, samples: [...decodeSamples(record.samples)] } : record;
}

/** Shares the records that `items` hold as one JSON file. It needs neither a connection nor access to their dog. */
export function exportOutboxItems({ items, files, clock }) {
    const content = { formatNotes: FORMAT_NOTES, records: listUnsentRecords(items).map(decodeRecordSamples) };
    const fileName = createFileName({
        title: 'unsent',
        kind: 'changes',
        date: toCalendarDate(clock.now()),
        extension: 'json',
    });
    return files.shareText(fileName, JSON.stringify(content), 'application/json');
}
