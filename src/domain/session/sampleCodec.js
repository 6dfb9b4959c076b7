import base64 from 'base64-js';

const BYTES_PER_SAMPLE = Uint16Array.BYTES_PER_ELEMENT;

/** Encodes samples (millimetres per active second) as base64 of little-endian uint16 values. */
export function encodeSamples(samples) {
    const view = new DataView(new ArrayBuffer(samples.length * BYTES_PER_SAMPLE));
    samples.forEach((sample, index) => view.setUint16(index * BYTES_PER_SAMPLE, sample, true));
    return base64.fromByteArray(new Uint8Array(view.buffer));
}

/** @returns {Uint16Array} */
export function decodeSamples(encodedSamples) {
    const bytes = base64.toByteArray(encodedSamples);
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const samples = new Uint16Array(Math.floor(bytes.length / BYTES_PER_SAMPLE));
    for (let index = 0; index < samples.length; index += 1) {
        samples[index] = view.getUint16(index * BYTES_PER_SAMPLE, true);
    }
    return samples;
}
