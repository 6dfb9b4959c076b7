import { useState } from 'react';
import { useController } from 'react-hook-form';

import { LIMITS } from '../../../functions/shared/limits.js';
import { moveBlockUp, moveStepUp, removeStep, setRepeatCount, setStep } from '../../domain/workout/editBlocks.js';
import FieldFrame from '../form/FieldFrame.jsx';
import Button from '../ui/Button.jsx';
import BlockCard from './BlockCard.jsx';
import StepSheet from './StepSheet.jsx';

/** The form field of a workout's `blocks`. */
export default function BlocksField({ control }) {
    const { field, fieldState } = useController({ control, name: 'blocks' });
    const { value: blocks, onChange } = field;
    const [location, setLocation] = useState(null);
    const openStep = location && blocks[location.blockIndex]?.steps[location.indexInBlock];

    function applyAndClose(nextBlocks) {
        setLocation(null);
        onChange(nextBlocks);
    }

    return (
        <>
            {blocks.map((block, blockIndex) => (
                <BlockCard
                    key={blockIndex}
                    block={block}
                    blockIndex={blockIndex}
                    onOpenStep={(indexInBlock) => setLocation({ blockIndex, indexInBlock })}
                    onChangeRepeatCount={(repeatCount) => onChange(setRepeatCount(blocks, blockIndex, repeatCount))}
                    onMoveUp={() => onChange(moveBlockUp(blocks, blockIndex))}
                />
            ))}
            <FieldFrame error={fieldState.error?.message}>
                <Button
                    label="Add a block"
                    icon="add"
                    variant="secondary"
                    isDisabled={blocks.length >= LIMITS.workoutBlockCount}
                    onPress={() => setLocation({ blockIndex: blocks.length, indexInBlock: 0 })}
                />
            </FieldFrame>
            {location && (
                <StepSheet
                    step={openStep}
                    canMoveUp={location.indexInBlock > 0}
                    onSave={(step) => applyAndClose(setStep(blocks, location, step))}
                    onMoveUp={(step) => applyAndClose(moveStepUp(setStep(blocks, location, step), location))}
                    onRemove={() => applyAndClose(removeStep(blocks, location))}
                    onClose={() => setLocation(null)}
                />
            )}
        </>
    );
}
