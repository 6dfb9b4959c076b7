import escapeHtml from 'escape-html';

import { PAGE_WIDTH_PX } from './pageLayout.js';
import { paginateSections } from './paginateSections.js';
import { PDF_COLORS, PDF_STYLES } from './pdfStyles.js';

const PAW_SVG = `<svg width="22" height="22" viewBox="0 0 24 24" fill="${PDF_COLORS.brand}" aria-hidden="true">
<ellipse cx="3.6" cy="10.6" rx="2.3" ry="3" transform="rotate(-22 3.6 10.6)"/>
<ellipse cx="8.8" cy="5.6" rx="2.5" ry="3.4" transform="rotate(-8 8.8 5.6)"/>
<ellipse cx="15.2" cy="5.6" rx="2.5" ry="3.4" transform="rotate(8 15.2 5.6)"/>
<ellipse cx="20.4" cy="10.6" rx="2.3" ry="3" transform="rotate(22 20.4 10.6)"/>
<path d="M12 11c-3.4 0-6.8 4.9-6.8 8 0 3.6 4.3 1.9 6.8 1.9s6.8 1.7 6.8-1.9c0-3.1-3.4-8-6.8-8z"/></svg>`;

function renderFragment({ section, rows, isContinued }) {
    return section.render(rows.map((row) => row.html).join(''), isContinued);
}

/** Returns the HTML to print: `sections` on numbered pages, each headed by the app's name and `title`. */
export function renderPdfDocument({ title, sections }) {
    const titleHtml = escapeHtml(title);
    const pagesHtml = paginateSections(sections).map(
        (fragments, pageIndex, pages) => `<div class="page">
<header class="page-header">${PAW_SVG}<span class="brand">Trotwell</span><span class="running-title">${titleHtml}</span>
<span class="page-number">Page ${pageIndex + 1} of ${pages.length}</span></header>
${fragments.map(renderFragment).join('\n')}
</div>`,
    );

    return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${PAGE_WIDTH_PX}">
<meta name="format-detection" content="telephone=no">
<title>${titleHtml}</title>
<style>${PDF_STYLES}</style>
</head>
<body>${pagesHtml.join('\n')}</body>
</html>`;
}
