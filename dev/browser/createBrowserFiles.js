import { captureRef } from 'react-native-view-shot';

function downloadUrl(fileName, url) {
    Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

async function downloadText(fileName, chunks, mimeType) {
    downloadUrl(fileName, URL.createObjectURL(new Blob(chunks, { type: mimeType })));
}

// A page cannot write a PDF file, so the preview downloads the HTML that the phone would print.
async function downloadPdfSource(fileName, html) {
    await downloadText(`${fileName}.html`, [html], 'text/html');
    return true;
}

function createTextWriter(fileName) {
    const chunks = [];
    return {
        append: async (text) => void chunks.push(text),
        share: (mimeType) => downloadText(fileName, chunks, mimeType),
    };
}

/** Every export becomes a download. */
export function createBrowserFiles() {
    return {
        createTextWriter,
        shareText: (fileName, text, mimeType) => downloadText(fileName, [text], mimeType),
        sharePdf: downloadPdfSource,
        savePdf: downloadPdfSource,
        shareImage: async (fileName, viewRef) =>
            downloadUrl(fileName, await captureRef(viewRef, { format: 'png', result: 'data-uri' })),
        shareMessage: (text) => downloadText('message.txt', [text], 'text/plain'),
    };
}
