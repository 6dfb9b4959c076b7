// A frame is `{ centerX, centerY, zoom }`: the centre of the square in image pixels, and the magnification relative
// to the largest square that fits. The functions are worklets because gestures call them on the UI thread.

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 5;

function clamp(value, min, max) {
    'worklet';
    return Math.min(Math.max(value, min), max);
}

export function getFrameSizePx(image, zoom) {
    'worklet';
    return Math.min(image.width, image.height) / zoom;
}

function constrainFrame(image, frame) {
    'worklet';
    const zoom = clamp(frame.zoom, MIN_ZOOM, MAX_ZOOM);
    const halfSizePx = getFrameSizePx(image, zoom) / 2;
    return {
        centerX: clamp(frame.centerX, halfSizePx, image.width - halfSizePx),
        centerY: clamp(frame.centerY, halfSizePx, image.height - halfSizePx),
        zoom,
    };
}

export function createCenteredFrame(image) {
    return { centerX: image.width / 2, centerY: image.height / 2, zoom: MIN_ZOOM };
}

/** Moves the image under the frame by `offsetX` and `offsetY`, given as fractions of the frame's side. */
export function panFrame(image, frame, offsetX, offsetY) {
    'worklet';
    const sizePx = getFrameSizePx(image, frame.zoom);
    return constrainFrame(image, {
        centerX: frame.centerX - offsetX * sizePx,
        centerY: frame.centerY - offsetY * sizePx,
        zoom: frame.zoom,
    });
}

/** Multiplies the zoom by `factor`, keeping in place the point `focusX`, `focusY` (fractions of a side from the centre). */
export function zoomFrame(image, frame, factor, focusX, focusY) {
    'worklet';
    const zoom = clamp(frame.zoom * factor, MIN_ZOOM, MAX_ZOOM);
    const sizeChangePx = getFrameSizePx(image, frame.zoom) - getFrameSizePx(image, zoom);
    return constrainFrame(image, {
        centerX: frame.centerX + focusX * sizeChangePx,
        centerY: frame.centerY + focusY * sizeChangePx,
        zoom,
    });
}

/** Returns the frame in whole pixels and strictly inside the image: Android throws for a crop one pixel outside. */
export function getCropRect(image, frame) {
    const sizePx = Math.max(1, Math.floor(getFrameSizePx(image, frame.zoom)));
    return {
        originX: clamp(Math.round(frame.centerX - sizePx / 2), 0, image.width - sizePx),
        originY: clamp(Math.round(frame.centerY - sizePx / 2), 0, image.height - sizePx),
        width: sizePx,
        height: sizePx,
    };
}
