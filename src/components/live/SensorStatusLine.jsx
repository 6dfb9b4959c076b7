import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import AppText from '../ui/AppText.jsx';
import Icon from '../ui/Icon.jsx';

/** Confirms a working link, with the sensor's battery level. Banners cover every other case. */
export default function SensorStatusLine({ recording: { connectionStatus, batteryPercent } }) {
    if (connectionStatus !== 'connected') {
        return null;
    }
    return (
        <View style={styles.line}>
            <Icon name="bluetooth" size={13} color="secondaryText" />
            <AppText variant="caption" style={styles.text}>
                {batteryPercent === null ? 'Sensor connected' : `Sensor connected · battery ${batteryPercent}%`}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
    text: { flexShrink: 1 },
});
