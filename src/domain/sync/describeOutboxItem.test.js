import { createFormatter } from '../../utils/createFormatter.js';
import { describeOutboxItem } from './describeOutboxItem.js';

const NOW = new Date(2026, 9, 14, 12, 30).getTime();
const formatter = createFormatter({ languageTag: 'en-GB', unitsDistance: 'mi', unitsWeight: 'kg' });

const describeWrites = (...writes) =>
    describeOutboxItem({ writes: writes.map((write) => ({ subject: {}, updatedAt: NOW, ...write })) }, formatter, NOW);

test('names a session by its dog, distance and start', () => {
    const subject = { startedAt: new Date(2026, 9, 13, 18, 5).getTime() };
    const write = {
        type: 'session',
        operation: 'create',
        parentName: 'Juno',
        subject,
        fields: { distanceM: 1609.344 },
    };

    expect(describeWrites(write)).toEqual({ title: 'New session', subtitle: 'Juno · 1.00 mi · Yesterday, 18:05' });
});

test('names a deleted record, which has no fields', () => {
    const write = { type: 'treadmill', operation: 'delete', subject: { nickname: 'Van' } };

    expect(describeWrites(write)).toEqual({ title: 'Deleted treadmill', subtitle: 'Van · Today, 12:30' });
});

test('calls an item with two writes a correction', () => {
    const { title } = describeWrites(
        { type: 'session', operation: 'create' },
        { type: 'session', operation: 'delete' },
    );

    expect(title).toBe('Corrected session');
});
