import * as fc from 'fast-check';
import { decodeSamples, encodeSamples } from './sampleCodec.js';

test('encodes each sample as a little-endian uint16', () => {
    expect(encodeSamples([0x0102, 0xfffe])).toBe(btoa('\x02\x01\xfe\xff'));
});

test('decoding returns the encoded samples', () => {
    fc.assert(
        fc.property(fc.uint16Array(), (samples) => expect(decodeSamples(encodeSamples(samples))).toEqual(samples)),
        { seed: 1 },
    );
});
