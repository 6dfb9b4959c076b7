import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasPermission } from '../../../functions/shared/roles.js';
import { SPACING } from '../../constants/theme.js';
import { useAction } from '../../hooks/useAction.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import DogAvatar from '../dogs/DogAvatar.jsx';
import DogPicker from '../dogs/DogPicker.jsx';
import TreadmillPicker from '../treadmills/TreadmillPicker.jsx';
import Chip from '../ui/Chip.jsx';
import Icon from '../ui/Icon.jsx';

export default function TrainPickers({ dog, treadmill }) {
    const { updatePreferences } = usePreferences();
    const [saveSelection] = useAction(updatePreferences);
    const [openPicker, setOpenPicker] = useState(null);
    const isStacked = useIsNarrowLayout();
    const hasTreadmillChip = Boolean(treadmill) || hasPermission(dog.role, 'record');
    const closePicker = () => setOpenPicker(null);

    return (
        <View style={[styles.row, isStacked && styles.stacked]}>
            <Chip
                opensPicker
                label={dog.name}
                accessibilityLabel={`Dog: ${dog.name}`}
                leading={<DogAvatar dog={dog} size={30} />}
                onPress={() => setOpenPicker('dog')}
                style={!isStacked && styles.dogChip}
            />
            {hasTreadmillChip && (
                <Chip
                    opensPicker
                    label={treadmill?.nickname ?? 'No treadmill'}
                    accessibilityLabel={`Treadmill: ${treadmill?.nickname ?? 'none'}`}
                    leading={<Icon name="bluetooth" size={17} color={treadmill?.sensorId ? 'link' : 'secondaryText'} />}
                    onPress={() => setOpenPicker('treadmill')}
                    style={styles.treadmillChip}
                />
            )}
            {openPicker === 'dog' && (
                <DogPicker
                    selectedDogId={dog.id}
                    onSelect={({ id }) => saveSelection({ selectedDogId: id })}
                    onClose={closePicker}
                />
            )}
            {openPicker === 'treadmill' && (
                <TreadmillPicker
                    selectedTreadmillId={treadmill?.id}
                    onSelect={({ id }) => saveSelection({ selectedTreadmillId: id })}
                    onClose={closePicker}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm },
    stacked: { flexWrap: 'wrap' },
    dogChip: { maxWidth: '55%' },
    treadmillChip: { flexShrink: 1, paddingLeft: SPACING.md },
});
