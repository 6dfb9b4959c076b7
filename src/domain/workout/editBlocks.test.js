import { buildBlock } from '../../../tests/support/workouts.js';
import { moveBlockUp, moveStepUp, removeStep, setRepeatCount, setStep } from './editBlocks.js';

const blocks = [buildBlock(['a']), buildBlock(['b', 'c'], 3)];

test('setStep replaces an existing step', () => {
    expect(setStep(blocks, { blockIndex: 1, indexInBlock: 0 }, 'x')).toEqual([blocks[0], buildBlock(['x', 'c'], 3)]);
});

test('setStep appends a step past the end of a block', () => {
    expect(setStep(blocks, { blockIndex: 0, indexInBlock: 1 }, 'x')).toEqual([buildBlock(['a', 'x']), blocks[1]]);
});

test('setStep appends a block past the last one', () => {
    expect(setStep(blocks, { blockIndex: 2, indexInBlock: 0 }, 'x')).toEqual([...blocks, buildBlock(['x'])]);
});

test('removeStep also removes a block that becomes empty', () => {
    expect(removeStep(blocks, { blockIndex: 0, indexInBlock: 0 })).toEqual([blocks[1]]);
});

test('moveStepUp swaps a step with the one before it', () => {
    expect(moveStepUp(blocks, { blockIndex: 1, indexInBlock: 1 })).toEqual([blocks[0], buildBlock(['c', 'b'], 3)]);
});

test('moveBlockUp swaps a block with the one before it', () => {
    expect(moveBlockUp(blocks, 1)).toEqual([blocks[1], blocks[0]]);
});

test('setRepeatCount changes only that block', () => {
    expect(setRepeatCount(blocks, 0, 5)).toEqual([buildBlock(['a'], 5), blocks[1]]);
});
