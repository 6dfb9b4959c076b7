import { View } from 'react-native';
import { useRecording } from '../../hooks/useRecording.js';
import Badge from '../ui/Badge.jsx';
import { describeStatus } from './describeRecording.js';

export default function StatusBadge({ recordingId }) {
    return (
        <View aria-live="polite">
            <Badge {...describeStatus(useRecording(recordingId))} />
        </View>
    );
}
