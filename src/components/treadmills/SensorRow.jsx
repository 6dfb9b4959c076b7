import { getSignalStrength } from '../../domain/sensor/pairingList.js';
import ListRow from '../ui/ListRow.jsx';
import SignalBars from './SignalBars.jsx';

function getAppearance(sensor, reading) {
    if (!reading) {
        return { icon: 'radio-outline', tone: 'neutral', subtitle: sensor.note };
    }
    if (reading.isCadenceOnly) {
        return { icon: 'swap-horizontal', tone: 'warning', subtitle: 'In cadence mode' };
    }
    if (reading.status === 'connected') {
        const battery = reading.batteryPercent === null ? '' : ` · battery ${reading.batteryPercent}%`;
        return { icon: 'checkmark', tone: 'success', subtitle: `Connected${battery}` };
    }
    if (reading.status === 'connecting') {
        return { icon: 'radio-outline', tone: 'primary', subtitle: 'Connecting…' };
    }
    return { icon: 'alert', tone: 'warning', subtitle: 'Not answering' };
}

/** An entry of `buildPairingList`. Only the selected row has a `reading`. */
export default function SensorRow({ sensor, reading, onPress }) {
    const appearance = getAppearance(sensor, reading);
    const signal = getSignalStrength(sensor.rssi);

    return (
        <ListRow
            {...appearance}
            title={sensor.title}
            role="radio"
            aria-checked={Boolean(reading)}
            label={[sensor.title, appearance.subtitle, signal && `${signal.label} signal`].filter(Boolean).join(', ')}
            trailing={signal && <SignalBars {...signal} />}
            onPress={onPress}
        />
    );
}
