import { byteLength } from 'base64-js';

import { LIMITS } from '../../../functions/shared/limits.js';

export const PHOTO_ID = 'profile';

const PHOTO_SIZE_PX = 512;
const JPEG_QUALITIES = [0.85, 0.6, 0.3];

export function toJpegUri(jpeg) {
    return `data:image/jpeg;base64,${jpeg}`;
}

/** Resolves to the base64 JPEG of `cropRect`, at the highest quality that fits LIMITS.photoBytes. */
export async function encodeDogPhoto(imagePicker, uri, cropRect) {
    for (const quality of JPEG_QUALITIES) {
        const jpeg = await imagePicker.cropToJpeg(uri, { cropRect, sizePx: PHOTO_SIZE_PX, quality });
        if (byteLength(jpeg) <= LIMITS.photoBytes) return jpeg;
    }
    throw new RangeError(`The JPEG exceeds ${LIMITS.photoBytes} bytes at quality ${JPEG_QUALITIES.at(-1)}`);
}

/** Saves the base64 `jpeg` as the dog's photo, or removes the photo when it is null. */
export async function saveDogPhoto(store, dogId, jpeg) {
    const photoKey = { id: PHOTO_ID, parentId: dogId };
    if (jpeg === null) {
        // photoPath stays: a later photo from an offline phone does not write it again, and would be unreachable.
        await store.deleteRecord('photo', photoKey);
        return;
    }
    // photoPath is written first, so that a kill between the two writes never leaves an unreachable photo.
    await store.saveRecord('dog', { id: dogId }, { photoPath: `dogs/${dogId}/photos/${PHOTO_ID}` });
    await store.saveRecord('photo', photoKey, { jpeg });
}
