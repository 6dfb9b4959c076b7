import { fromByteArray } from 'base64-js';

const PICKED_IMAGE = { uri: 'file:///cache/picked.jpg', width: 2000, height: 1500 };
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/**
 * Picks a 2000 × 1500 image unless `setPickStatus` selects 'cancelled', 'denied' or 'blocked'.
 * A crop yields `quality × fullQualityByteCount` bytes and is recorded in `crops`.
 */
export function createFakeImagePicker({ fullQualityByteCount = 60_000 } = {}) {
    const crops = [];
    const deletedUris = [];
    let pickStatus = 'picked';

    async function pickImage() {
        return pickStatus === 'picked' ? { status: pickStatus, image: PICKED_IMAGE } : { status: pickStatus };
    }

    async function cropToJpeg(uri, options) {
        crops.push({ uri, ...options });
        const bytes = new Uint8Array(Math.round(options.quality * fullQualityByteCount));
        bytes.set(JPEG_SIGNATURE);
        return fromByteArray(bytes);
    }

    return {
        choosePhoto: pickImage,
        takePhoto: pickImage,
        cropToJpeg,
        deleteImage: (uri) => void deletedUris.push(uri),
        crops,
        deletedUris,
        setPickStatus(status) {
            pickStatus = status;
        },
    };
}
