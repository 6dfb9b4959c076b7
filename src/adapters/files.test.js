import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createFiles } from './files.js';

// expo-file-system runs on the in-memory file system that it ships for Jest.
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const printedFile = new File(Paths.cache, '6f1c.pdf');
const pickedDirectory = new Directory(Paths.document, 'Reports');

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);
const listPickedFileNames = () => pickedDirectory.list().map((file) => file.name);

beforeEach(() => {
    jest.clearAllMocks();
    pickedDirectory.create({ overwrite: true });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(pickedDirectory);
    getLocales.mockReturnValue([{ regionCode: 'GB' }]);
    printToFileAsync.mockImplementation(async ({ html }) => {
        printedFile.write(`%PDF ${html}`);
        return { uri: printedFile.uri, numberOfPages: 1 };
    });
});

describe('text', () => {
    test('shares the text with its MIME type', async () => {
        await createFiles().shareText('runs.csv', 'Zoë,1', 'text/csv');

        expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/runs\.csv$/), { mimeType: 'text/csv' });
        expect(await getSharedFile().text()).toBe('Zoë,1');
    });

    test('a writer joins appended chunks in order', async () => {
        const writer = createFiles().createTextWriter('data.json');

        await writer.append('[1,');
        await writer.append('2]');
        await writer.share('application/json');

        expect(await getSharedFile().text()).toBe('[1,2]');
    });

    test('a second export with the same name replaces the first', async () => {
        const files = createFiles();

        await files.shareText('runs.csv', 'first', 'text/csv');
        await files.shareText('runs.csv', 'second', 'text/csv');

        expect(await getSharedFile().text()).toBe('second');
    });

    test('the next launch deletes earlier exports', async () => {
        await createFiles().shareText('runs.csv', 'text', 'text/csv');

        createFiles();

        expect(getSharedFile().exists).toBe(false);
    });

    test('shares a message through the system share sheet', async () => {
        jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

        await createFiles().shareMessage('ABC-234');

        expect(Share.share).toHaveBeenCalledWith({ message: 'ABC-234' });
    });
});

describe('PDF', () => {
    test('shares the printed file under fileName', async () => {
        await createFiles().sharePdf('report.pdf', '<p>Juno</p>');

        expect(getSharedFile().name).toBe('report.pdf');
        expect(await getSharedFile().text()).toBe('%PDF <p>Juno</p>');
    });

    test.each([
        ['GB', 595, 842],
        ['US', 612, 792],
    ])('prints region %s on %i × %i pt paper, ignoring the system font scale', async (regionCode, width, height) => {
        getLocales.mockReturnValue([{ regionCode }]);

        await createFiles().sharePdf('report.pdf', 'html');

        expect(printToFileAsync).toHaveBeenCalledWith({ html: 'html', width, height, textZoom: 100 });
    });

    test('saves into the picked directory', async () => {
        const isSaved = await createFiles().savePdf('report.pdf', 'html');

        expect(isSaved).toBe(true);
        expect(await new File(pickedDirectory, 'report.pdf').text()).toBe('%PDF html');
    });

    test('numbers the copy when the picked directory already has fileName', async () => {
        const files = createFiles();

        await files.savePdf('report.pdf', 'first');
        await files.savePdf('report.pdf', 'second');

        expect(listPickedFileNames()).toEqual(['report.pdf', 'report-2.pdf']);
    });

    test.each(['sharePdf', 'savePdf'])('%s leaves no file in the print cache', async (method) => {
        await createFiles()[method]('report.pdf', 'html');

        expect(printedFile.exists).toBe(false);
    });

    test.each([
        ['iOS', 'ERR_FILE_PICKING_CANCELLED'],
        ['Android', 'ERR_PICKER_CANCELLED'],
    ])('resolves to false when the %s directory picker is cancelled', async (_platform, code) => {
        Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('cancelled'), { code }));

        await expect(createFiles().savePdf('report.pdf', 'html')).resolves.toBe(false);
    });

    test('rejects when the directory picker fails', async () => {
        Directory.pickDirectoryAsync.mockRejectedValue(new Error('no activity'));

        await expect(createFiles().savePdf('report.pdf', 'html')).rejects.toThrow('no activity');
    });
});

test('shares a captured view as a decoded PNG file', async () => {
    captureRef.mockResolvedValue(btoa('PNG bytes'));

    await createFiles().shareImage('Juno.png', { current: 1 });

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Juno\.png$/), { mimeType: 'image/png' });
    expect(await getSharedFile().text()).toBe('PNG bytes');
});
