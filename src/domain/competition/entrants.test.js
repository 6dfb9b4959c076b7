import { buildEntrants } from '../../../tests/support/competitionRecords.js';
import { addDisplayNames, createEntrantFields, listClassNames } from './entrants.js';

test('adds the entry number only to names that occur twice', () => {
    const entrants = addDisplayNames(buildEntrants(['Max', 'Juno', 'max']));

    expect(entrants.map((entrant) => entrant.displayName)).toEqual(['Max #1', 'Juno', 'max #3']);
});

test('lists each class once, in its first spelling', () => {
    const entrants = buildEntrants(['A', 'B', 'C', 'D'], {
        A: { className: 'Small' },
        B: { className: 'Large' },
        C: { className: 'SMALL' },
    });

    expect(listClassNames(entrants)).toEqual(['Small', 'Large']);
});

test('numbers and queues a late entrant after all others', () => {
    const existingEntrants = buildEntrants(['Juno', 'Bruno'], { Juno: { entryNumber: 7, queuePos: 9.5 } });

    const [lateEntrant] = createEntrantFields([{ name: 'Pip' }], existingEntrants);

    expect(lateEntrant).toMatchObject({ entryNumber: 8, queuePos: 10.5 });
});
