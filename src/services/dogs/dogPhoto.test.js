import { byteLength } from 'base64-js';

import { createFakeImagePicker } from '../../../dev/fakes/createFakeImagePicker.js';
import { LIMITS } from '../../../functions/shared/limits.js';
import { encodeDogPhoto } from './dogPhoto.js';

const cropRect = { originX: 0, originY: 0, width: 1500, height: 1500 };

test('encodes the crop once, at 512 px, when it fits the limit', async () => {
    const imagePicker = createFakeImagePicker();

    await encodeDogPhoto(imagePicker, 'file:///a.jpg', cropRect);

    expect(imagePicker.crops).toMatchObject([{ cropRect, sizePx: 512 }]);
});

test('lowers the quality until the JPEG fits the limit', async () => {
    const imagePicker = createFakeImagePicker({ fullQualityByteCount: 500_000 });

    const jpeg = await encodeDogPhoto(imagePicker, 'file:///a.jpg', cropRect);

    expect(byteLength(jpeg)).toBeLessThanOrEqual(LIMITS.photoBytes);
});

test('rejects when no quality fits the limit', async () => {
    const imagePicker = createFakeImagePicker({ fullQualityByteCount: 5_000_000 });

    await expect(encodeDogPhoto(imagePicker, 'file:///a.jpg', cropRect)).rejects.toThrow(RangeError);
});
