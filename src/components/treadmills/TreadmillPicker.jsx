import { useNavigation } from '@react-navigation/native';

import { useFormatter } from '../../context/FormatterContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { formatDiameter } from '../../domain/calibration/rollerSize.js';
import { useTreadmills } from '../../hooks/useTreadmills.js';
import BottomSheet from '../ui/BottomSheet.jsx';
import ListRow from '../ui/ListRow.jsx';
import OptionRow from '../ui/OptionRow.jsx';
import RowList from '../ui/RowList.jsx';
import { describePairing } from './describePairing.js';

/** A sheet, shown while mounted. A choice calls `onSelect(treadmill)` and then `onClose`. */
export default function TreadmillPicker({ selectedTreadmillId, onSelect, onClose }) {
    const navigation = useNavigation();
    const formatter = useFormatter();
    const { recording } = useServices();
    const { treadmills } = useTreadmills();
    const isEmpty = treadmills.length === 0;

    function describeTreadmill(treadmill) {
        const liveRecording = recording.findRecordingOnTreadmill(treadmill.id);
        return liveRecording
            ? `In use by ${liveRecording.name}`
            : `${formatDiameter(treadmill.rollerDiameterMm, formatter)} · ${describePairing(treadmill).label}`;
    }

    function selectTreadmill(treadmill) {
        onSelect(treadmill);
        onClose();
    }

    function openList() {
        onClose();
        navigation.navigate(isEmpty ? 'TreadmillEditor' : 'TreadmillList');
    }

    return (
        <BottomSheet title="Choose a treadmill" onClose={onClose}>
            <RowList>
                {treadmills.map((treadmill) => (
                    <OptionRow
                        key={treadmill.id}
                        icon="speedometer-outline"
                        tone={treadmill.sensorId ? 'primary' : 'warning'}
                        title={treadmill.nickname}
                        subtitle={describeTreadmill(treadmill)}
                        isSelected={treadmill.id === selectedTreadmillId}
                        onPress={() => selectTreadmill(treadmill)}
                    />
                ))}
                <ListRow
                    icon={isEmpty ? 'add' : 'list-outline'}
                    tone="neutral"
                    title={isEmpty ? 'Add a treadmill' : 'All treadmills'}
                    titleColor="link"
                    onPress={openList}
                />
            </RowList>
        </BottomSheet>
    );
}
