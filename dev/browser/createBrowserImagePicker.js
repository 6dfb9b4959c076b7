function pickFile() {
    return new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
        input.addEventListener('change', () => resolve(input.files[0]));
        input.addEventListener('cancel', () => resolve(null));
        input.click();
    });
}

async function loadImage(uri) {
    const image = Object.assign(document.createElement('img'), { src: uri });
    await image.decode();
    return image;
}

async function choosePhoto() {
    const file = await pickFile();
    if (!file) return { status: 'cancelled' };

    const uri = URL.createObjectURL(file);
    const { naturalWidth, naturalHeight } = await loadImage(uri);
    return { status: 'picked', image: { uri, width: naturalWidth, height: naturalHeight } };
}

async function cropToJpeg(uri, { cropRect, sizePx, quality }) {
    const { originX, originY, width, height } = cropRect;
    const canvas = Object.assign(document.createElement('canvas'), { width: sizePx, height: sizePx });
    canvas.getContext('2d').drawImage(await loadImage(uri), originX, originY, width, height, 0, 0, sizePx, sizePx);
    return canvas.toDataURL('image/jpeg', quality).split(',')[1];
}

/** The preview has no camera: takePhoto reports a blocked permission, which exercises that state. */
export function createBrowserImagePicker() {
    return {
        choosePhoto,
        takePhoto: async () => ({ status: 'blocked' }),
        cropToJpeg,
        deleteImage: (uri) => URL.revokeObjectURL(uri),
    };
}
