import { useServices } from '../../context/ServicesContext.jsx';
import { useObservable } from '../../hooks/useObservable.js';
import Banner from '../ui/Banner.jsx';
import SettingsBanner from './SettingsBanner.jsx';

/** Says why Bluetooth cannot be used, and renders nothing when it can. */
export default function BluetoothBanner() {
    const { sensors } = useServices();
    const status = useObservable(sensors.bluetooth);

    switch (status) {
        case 'off':
            return (
                <SettingsBanner
                    icon="bluetooth"
                    title="Bluetooth is off"
                    message="Switch it on so that Trotwell can read the sensor."
                    settingsPage="bluetooth"
                />
            );
        case 'denied':
        case 'blocked':
            return (
                <SettingsBanner
                    icon="bluetooth"
                    title="Bluetooth access is off"
                    message="Trotwell needs it to read the sensor. Allow Bluetooth (“Nearby devices” on Android) in the settings."
                    onAllow={status === 'denied' ? sensors.requestAccess : undefined}
                />
            );
        case 'unsupported':
            return (
                <Banner
                    icon="bluetooth"
                    tone="danger"
                    title="This phone can’t read sensors"
                    message="It has no Bluetooth Low Energy. Record on another phone, and the sessions appear here."
                />
            );
        default:
            return null;
    }
}
