import { sumField } from '../../../utils/sumField.js';
import { CONTENT_HEIGHT_PX, SECTION_GAP_PX } from './pageLayout.js';

// iOS prints through WebKit, which neither repeats <thead> or fixed elements nor keeps a table row on one page, and
// Android's print WebView runs no script. So page breaks are computed here, from known and estimated heights.

const MIN_LEADING_ROW_COUNT = 3;

const sumHeightPx = (rows) => sumField(rows, 'heightPx');

// A section starts on a page only with its first rows, and a row stays with the one that it keeps with.
function getRequiredHeightPx(rows, rowIndex) {
    const rowCount = rowIndex === 0 ? MIN_LEADING_ROW_COUNT : rows[rowIndex].keepsWithNext ? 2 : 1;
    return sumHeightPx(rows.slice(rowIndex, rowIndex + rowCount));
}

/**
 * Distributes sections over pages, and returns each page as a list of `{ section, rows, isContinued }`.
 * A section is `{ frameHeightPx, rows }`, where `frameHeightPx` covers what repeats on each of its pages.
 * A row is `{ heightPx, keepsWithNext? }`, and is never split.
 */
export function paginateSections(sections) {
    const pages = [[]];
    let freeHeightPx = CONTENT_HEIGHT_PX;

    for (const section of sections) {
        let fragment = null;
        section.rows.forEach((row, rowIndex) => {
            const frameHeightPx = SECTION_GAP_PX + section.frameHeightPx;
            const requiredHeightPx = getRequiredHeightPx(section.rows, rowIndex) + (fragment ? 0 : frameHeightPx);
            if (requiredHeightPx > freeHeightPx && pages.at(-1).length > 0) {
                pages.push([]);
                freeHeightPx = CONTENT_HEIGHT_PX;
                fragment = null;
            }
            if (!fragment) {
                fragment = { section, rows: [], isContinued: rowIndex > 0 };
                pages.at(-1).push(fragment);
                freeHeightPx -= frameHeightPx;
            }
            fragment.rows.push(row);
            freeHeightPx -= row.heightPx;
        });
    }
    return pages;
}
