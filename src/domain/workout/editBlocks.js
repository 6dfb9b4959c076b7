// Each function returns new blocks. A `location` is `{ blockIndex, indexInBlock }`.

function replaceItem(items, index, item) {
    return [...items.slice(0, index), item, ...items.slice(index + 1)];
}

function swapWithPrevious(items, index) {
    return [...items.slice(0, index - 1), items[index], items[index - 1], ...items.slice(index + 1)];
}

function updateSteps(blocks, blockIndex, getSteps) {
    const block = blocks[blockIndex] ?? { repeatCount: 1, steps: [] };
    return replaceItem(blocks, blockIndex, { ...block, steps: getSteps(block.steps) });
}

/** Replaces the step at `location`. An index one past the end appends a step, or a block. */
export function setStep(blocks, { blockIndex, indexInBlock }, step) {
    return updateSteps(blocks, blockIndex, (steps) => replaceItem(steps, indexInBlock, step));
}

/** Removes the step at `location`, and its block if that leaves it empty. */
export function removeStep(blocks, { blockIndex, indexInBlock }) {
    const nextBlocks = updateSteps(blocks, blockIndex, (steps) => steps.filter((_, index) => index !== indexInBlock));
    return nextBlocks.filter((block) => block.steps.length > 0);
}

export function moveStepUp(blocks, { blockIndex, indexInBlock }) {
    return updateSteps(blocks, blockIndex, (steps) => swapWithPrevious(steps, indexInBlock));
}

export function moveBlockUp(blocks, blockIndex) {
    return swapWithPrevious(blocks, blockIndex);
}

export function setRepeatCount(blocks, blockIndex, repeatCount) {
    return replaceItem(blocks, blockIndex, { ...blocks[blockIndex], repeatCount });
}
