import { useServices } from '../../context/ServicesContext.jsx';
import Banner from '../ui/Banner.jsx';
import SettingsBanner from './SettingsBanner.jsx';

/** Says what may keep a scan from finding sensors, given `useSensorScan`'s result. */
export default function ScanProblemBanner({ scan: { locationAccess, hasFailed } }) {
    const { sensors } = useServices();

    if (locationAccess === 'off') {
        return (
            <SettingsBanner
                icon="location"
                title="Location is off"
                message="Android can hide Bluetooth sensors until it is on. Trotwell never stores or sends your position."
                settingsPage="location"
            />
        );
    }
    if (locationAccess === 'denied' || locationAccess === 'blocked') {
        return (
            <SettingsBanner
                icon="location"
                title="Location access is off"
                message="Android can hide Bluetooth sensors from apps without precise location. Trotwell never stores or sends your position."
                onAllow={locationAccess === 'denied' ? sensors.requestLocationAccess : undefined}
            />
        );
    }
    if (hasFailed) {
        return (
            <Banner
                title="The search didn’t start"
                message="Trotwell keeps trying. If nothing appears, switch Bluetooth off and on."
            />
        );
    }
    return null;
}
