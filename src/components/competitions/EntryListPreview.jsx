import { addDisplayNames, createEntrantFields, listClassNames } from '../../domain/competition/entrants.js';
import { formatCount } from '../../utils/formatCount.js';
import Badge from '../ui/Badge.jsx';
import Banner from '../ui/Banner.jsx';
import ListRow from '../ui/ListRow.jsx';
import CardList from './CardList.jsx';
import PositionNumber from './PositionNumber.jsx';

function describeIgnoredParts({ ignoredLines, ignoredColumns }) {
    const linesText = `Read as headings: ${ignoredLines.map((line) => `“${line}”`).join(', ')}.`;
    return ignoredColumns.length > 0 ? `${linesText} Columns left out: ${ignoredColumns.join(', ')}.` : linesText;
}

function renderEntrantRow(entrant) {
    return (
        <ListRow
            leading={<PositionNumber value={entrant.entryNumber} />}
            title={entrant.displayName}
            subtitle={entrant.className}
            trailing={entrant.hasDuplicateName && <Badge label="Same name" tone="warning" />}
        />
    );
}

/** Shows a result of `parseEntrantList` as it will be entered after `existingEntrants`. */
export default function EntryListPreview({ parsedList, existingEntrants }) {
    const allEntrants = [...existingEntrants, ...createEntrantFields(parsedList.entries, existingEntrants)];
    const newEntrants = addDisplayNames(allEntrants).slice(existingEntrants.length);
    const classCount = listClassNames(newEntrants).length;
    const classText = classCount > 0 ? ` in ${formatCount(classCount, 'class', 'classes')}` : '';

    const header = (
        <>
            {newEntrants.some((entrant) => entrant.hasDuplicateName) && (
                <Banner
                    icon="people"
                    title="Some dogs share a name"
                    message="Each is entered on its own, and shown with its entry number."
                />
            )}
            {parsedList.ignoredLines.length > 0 && (
                <Banner icon="information-circle" tone="primary" message={describeIgnoredParts(parsedList)} />
            )}
        </>
    );
    const title = `${formatCount(newEntrants.length, 'dog')}${classText}`;
    return <CardList header={header} groups={[{ title, items: newEntrants, renderRow: renderEntrantRow }]} />;
}
