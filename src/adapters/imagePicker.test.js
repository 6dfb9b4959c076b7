import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { createImagePicker } from './imagePicker.js';

jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
}));

const cacheDirectory = new Directory(Paths.cache, 'images');
const imagePicker = createImagePicker();

// An image is a JSON file of its stored dimensions and EXIF rotation.
function writeImage(image) {
    const file = new File(cacheDirectory, `${cacheDirectory.list().length}-${image.width}.jpg`);
    file.write(JSON.stringify(image));
    return file;
}

// Follows the library: loading applies the EXIF rotation, and a resize with one dimension keeps the aspect ratio.
function createFakeContext(uri) {
    const stored = JSON.parse(new File(uri).textSync());
    let size = stored.isRotated ? { width: stored.height, height: stored.width } : stored;

    async function saveAsync({ base64, compress }) {
        const file = writeImage({ ...size, compress });
        return { ...size, uri: file.uri, base64: base64 ? file.base64Sync() : undefined };
    }

    const context = {
        crop({ width, height }) {
            size = { width, height };
            return context;
        },
        resize({ width, height }) {
            const aspectRatio = size.width / size.height;
            size = { width: width ?? height * aspectRatio, height: height ?? width / aspectRatio };
            return context;
        },
        renderAsync: async () => ({ saveAsync, release() {} }),
        release() {},
    };
    return context;
}

function createPickerResult(stored) {
    const { width, height } = stored.isRotated ? { width: stored.height, height: stored.width } : stored;
    return { canceled: false, assets: [{ uri: writeImage(stored).uri, width, height }] };
}

beforeEach(() => {
    jest.resetAllMocks();
    cacheDirectory.create({ overwrite: true });
    ImageManipulator.manipulate.mockImplementation(createFakeContext);
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
});

test('a rotated camera photo comes back upright and at most 2048 px long', async () => {
    launchCameraAsync.mockResolvedValue(createPickerResult({ width: 4032, height: 3024, isRotated: true }));

    const { image } = await imagePicker.takePhoto();

    expect(image).toMatchObject({ width: 1536, height: 2048 });
});

test('a small photo is not enlarged', async () => {
    launchImageLibraryAsync.mockResolvedValue(createPickerResult({ width: 640, height: 480 }));

    const { image } = await imagePicker.choosePhoto();

    expect(image).toMatchObject({ width: 640, height: 480 });
});

test('a dismissed picker reports cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    await expect(imagePicker.choosePhoto()).resolves.toEqual({ status: 'cancelled' });
});

test.each([
    [true, 'denied'],
    [false, 'blocked'],
])('a refused camera permission with canAskAgain %s reports %s', async (canAskAgain, status) => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

    await expect(imagePicker.takePhoto()).resolves.toEqual({ status });
});

test('a refused storage permission on Android 9 reports blocked', async () => {
    launchCameraAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }));

    await expect(imagePicker.takePhoto()).resolves.toEqual({ status: 'blocked' });
});

describe('cropToJpeg', () => {
    const options = { cropRect: { originX: 80, originY: 0, width: 480, height: 480 }, sizePx: 512, quality: 0.7 };

    test('encodes a square of sizePx at the given quality', async () => {
        const jpeg = await imagePicker.cropToJpeg(writeImage({ width: 640, height: 480 }).uri, options);

        expect(JSON.parse(atob(jpeg))).toEqual({ width: 512, height: 512, compress: 0.7 });
    });

    test('no file remains after a pick, a crop and deleteImage', async () => {
        launchImageLibraryAsync.mockResolvedValue(createPickerResult({ width: 640, height: 480 }));
        const { image } = await imagePicker.choosePhoto();

        await imagePicker.cropToJpeg(image.uri, options);
        imagePicker.deleteImage(image.uri);

        expect(cacheDirectory.list()).toEqual([]);
    });
});
