import * as fc from 'fast-check';

import { createCenteredFrame, getCropRect, MAX_ZOOM, panFrame, zoomFrame } from './photoFrame.js';

const image = { width: 2000, height: 1500 };
const centeredFrame = createCenteredFrame(image);

test('starts as the largest centred square', () => {
    expect(getCropRect(image, centeredFrame)).toEqual({ originX: 250, originY: 0, width: 1500, height: 1500 });
});

test('dragging the image right reveals its left side', () => {
    expect(getCropRect(image, panFrame(image, centeredFrame, 0.1, 0)).originX).toBe(100);
});

test('a pinch keeps the point under the fingers in place', () => {
    const frame = zoomFrame(image, centeredFrame, 2, -0.5, -0.5);

    expect(getCropRect(image, frame)).toEqual({ originX: 250, originY: 0, width: 750, height: 750 });
});

test('zoom stops at MAX_ZOOM', () => {
    expect(zoomFrame(image, centeredFrame, 100, 0, 0).zoom).toBe(MAX_ZOOM);
});

test('any sequence of gestures leaves the crop inside the image', () => {
    const dimension = fc.integer({ min: 1, max: 2048 });
    const offset = fc.double({ min: -3, max: 3, noNaN: true });
    const gesture = fc.tuple(offset, offset, fc.double({ min: 0.1, max: 10, noNaN: true }));

    fc.assert(
        fc.property(dimension, dimension, fc.array(gesture), (width, height, gestures) => {
            const size = { width, height };
            const frame = gestures.reduce(
                (current, [x, y, factor]) => zoomFrame(size, panFrame(size, current, x, y), factor, x, y),
                createCenteredFrame(size),
            );

            const rect = getCropRect(size, frame);

            expect(Math.min(rect.originX, rect.originY)).toBeGreaterThanOrEqual(0);
            expect(rect.originX + rect.width).toBeLessThanOrEqual(width);
            expect(rect.originY + rect.height).toBeLessThanOrEqual(height);
        }),
        { seed: 5 },
    );
});
