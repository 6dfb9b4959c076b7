import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };
const WORKING_COPY_MAX_PX = 2048;
const WORKING_COPY_QUALITY = 0.92;

function deleteImage(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
}

async function saveJpeg(context, saveOptions) {
    const image = await context.renderAsync();
    try {
        return await image.saveAsync({ format: SaveFormat.JPEG, ...saveOptions });
    } finally {
        image.release();
        context.release();
    }
}

// The manipulator applies the EXIF orientation on load and writes no metadata, so the copy is upright, has no GPS
// position, and reports the same dimensions that a later crop uses.
async function createWorkingCopy({ uri, width, height }) {
    try {
        const context = ImageManipulator.manipulate(uri);
        if (Math.max(width, height) > WORKING_COPY_MAX_PX) {
            context.resize(width >= height ? { width: WORKING_COPY_MAX_PX } : { height: WORKING_COPY_MAX_PX });
        }
        const copy = await saveJpeg(context, { compress: WORKING_COPY_QUALITY });
        return { uri: copy.uri, width: copy.width, height: copy.height };
    } finally {
        deleteImage(uri);
    }
}

async function readPickerResult({ canceled, assets }) {
    return canceled ? { status: 'cancelled' } : { status: 'picked', image: await createWorkingCopy(assets[0]) };
}

// The system photo picker runs outside the app, so it needs no media library permission.
async function choosePhoto() {
    return readPickerResult(await launchImageLibraryAsync(PICKER_OPTIONS));
}

async function takePhoto() {
    const { granted, canAskAgain } = await requestCameraPermissionsAsync();
    if (!granted) return { status: canAskAgain ? 'denied' : 'blocked' };

    try {
        return await readPickerResult(await launchCameraAsync(PICKER_OPTIONS));
    } catch (error) {
        // On Android 9 and older, launchCameraAsync also requests WRITE_EXTERNAL_STORAGE.
        if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'blocked' };
        throw error;
    }
}

/** Resolves to the base64 JPEG of `cropRect` (in pixels of the image at `uri`), scaled to a square of `sizePx`. */
async function cropToJpeg(uri, { cropRect, sizePx, quality }) {
    const context = ImageManipulator.manipulate(uri).crop(cropRect).resize({ width: sizePx, height: sizePx });
    const result = await saveJpeg(context, { compress: quality, base64: true });
    deleteImage(result.uri);
    return result.base64;
}

/**
 * choosePhoto and takePhoto resolve to `{ status: 'picked', image: { uri, width, height } }`, or to a status of
 * 'cancelled', 'denied' (the system will ask again) or 'blocked' (only the system settings can grant it).
 * The caller passes a picked image's uri to deleteImage when it is done with it.
 */
export function createImagePicker() {
    return { choosePhoto, takePhoto, cropToJpeg, deleteImage };
}
