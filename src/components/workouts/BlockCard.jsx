import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../../functions/shared/limits.js';
import IconButton from '../ui/IconButton.jsx';
import RowCard from '../ui/RowCard.jsx';
import TextButton from '../ui/TextButton.jsx';
import RepeatStepper from './RepeatStepper.jsx';
import StepRow from './StepRow.jsx';

/** One editable block. `onOpenStep(indexInBlock)` gets an index past the end for a new step. */
export default function BlockCard({ block, blockIndex, onOpenStep, onChangeRepeatCount, onMoveUp }) {
    const blockName = `block ${blockIndex + 1}`;

    return (
        <RowCard>
            {block.steps.map((step, indexInBlock) => (
                <StepRow key={indexInBlock} step={step} onPress={() => onOpenStep(indexInBlock)} />
            ))}
            <View style={styles.actions}>
                <TextButton
                    icon="add"
                    label="Step"
                    accessibilityLabel={`Add a step to ${blockName}`}
                    isDisabled={block.steps.length >= LIMITS.workoutStepsPerBlock}
                    onPress={() => onOpenStep(block.steps.length)}
                    style={styles.addButton}
                />
                {blockIndex > 0 && (
                    <IconButton
                        icon="arrow-up"
                        size={20}
                        color="link"
                        label={`Move ${blockName} up`}
                        onPress={onMoveUp}
                    />
                )}
                <RepeatStepper blockName={blockName} repeatCount={block.repeatCount} onChange={onChangeRepeatCount} />
            </View>
        </RowCard>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
    addButton: { marginRight: 'auto' },
});
