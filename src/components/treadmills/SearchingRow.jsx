import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../context/ThemeContext.jsx';
import ListRow from '../ui/ListRow.jsx';

export default function SearchingRow({ sensorName }) {
    const { colors } = useTheme();

    return (
        <ListRow
            icon="search"
            tone="neutral"
            title={sensorName ? `Looking for ${sensorName}` : 'Looking for sensors'}
            subtitle="One that another app or phone is using stays hidden"
            trailing={<ActivityIndicator color={colors.link} aria-hidden />}
        />
    );
}
