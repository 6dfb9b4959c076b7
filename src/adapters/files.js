import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const PDF_MIME_TYPE = 'application/pdf';
const A4_POINTS = { width: 595, height: 842 };
const LETTER_POINTS = { width: 612, height: 792 };
const LETTER_REGION_CODES = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];
const PICKER_CANCELLED_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

// Android resolves shareAsync before the receiving app has read the file, so exports are deleted at the next launch.
function deletePreviousExports() {
    try {
        getExportDirectory().delete();
    } catch {
        // delete() throws when the directory is absent. Anything else left in the cache is evicted by the system.
    }
}

function getExportFile(fileName) {
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    return new File(directory, fileName);
}

async function printPdf(html) {
    const paperSize = LETTER_REGION_CODES.includes(getLocales()[0].regionCode) ? LETTER_POINTS : A4_POINTS;
    // Without textZoom, Android applies the system font scale and the text overflows the computed pages.
    const { uri } = await printToFileAsync({ html, ...paperSize, textZoom: 100 });
    return new File(uri);
}

async function pickDirectory() {
    try {
        return await Directory.pickDirectoryAsync();
    } catch (error) {
        if (PICKER_CANCELLED_CODES.includes(error.code)) return null;
        throw error;
    }
}

// createFile throws on iOS when fileName exists; Android's document provider appends a copy number itself.
function getUnusedFileName(directory, fileName) {
    if (Platform.OS === 'android') return fileName;

    const extension = Paths.extname(fileName);
    const baseName = Paths.basename(fileName, extension);
    let candidate = fileName;
    for (let copyNumber = 2; new File(directory, candidate).exists; copyNumber += 1) {
        candidate = `${baseName}-${copyNumber}${extension}`;
    }
    return candidate;
}

export function createFiles() {
    deletePreviousExports();

    function createTextWriter(fileName) {
        const file = getExportFile(fileName);
        file.create({ overwrite: true });
        return {
            append: async (text) => file.write(text, { append: true }),
            share: (mimeType) => shareAsync(file.uri, { mimeType }),
        };
    }

    async function shareText(fileName, text, mimeType) {
        const writer = createTextWriter(fileName);
        await writer.append(text);
        await writer.share(mimeType);
    }

    async function sharePdf(fileName, html) {
        const printedFile = await printPdf(html);
        const file = getExportFile(fileName);
        await printedFile.move(file, { overwrite: true });
        await shareAsync(file.uri, { mimeType: PDF_MIME_TYPE });
    }

    /** Resolves to false when the user cancels the directory picker. */
    async function savePdf(fileName, html) {
        const directory = await pickDirectory();
        if (!directory) return false;

        const printedFile = await printPdf(html);
        try {
            const bytes = await printedFile.bytes();
            directory.createFile(getUnusedFileName(directory, fileName), PDF_MIME_TYPE).write(bytes);
        } finally {
            printedFile.delete();
        }
        return true;
    }

    async function shareImage(fileName, viewRef) {
        // The default result, 'tmpfile', has a random name outside the export directory.
        const pngBase64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
        const file = getExportFile(fileName);
        file.write(pngBase64, { encoding: 'base64' });
        await shareAsync(file.uri, { mimeType: 'image/png' });
    }

    async function shareMessage(text) {
        await Share.share({ message: text });
    }

    return { createTextWriter, shareText, sharePdf, savePdf, shareImage, shareMessage };
}
