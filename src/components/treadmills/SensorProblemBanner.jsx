import Banner from '../ui/Banner.jsx';

/** Names what is wrong with a sensor, given `useSensorReading`'s result, and renders nothing otherwise. */
export default function SensorProblemBanner({ reading }) {
    if (reading.status === 'unreachable') {
        return (
            <Banner
                icon="radio-outline"
                title="The sensor isn’t answering"
                message="Spin the roller to wake it, and close other apps that use it. Some phones hold only three sensors at once."
            />
        );
    }
    if (reading.isCadenceOnly) {
        return (
            <Banner
                icon="swap-horizontal"
                title="This sensor is in cadence mode"
                message="Switch it to speed mode. On most sensors, take the battery out and put it back; on some, use the maker’s app."
            />
        );
    }
    if (reading.isBatteryLow) {
        return (
            <Banner
                icon="battery-dead"
                title="The sensor’s battery is low"
                message={`${reading.batteryPercent}% is left. Replace it soon.`}
            />
        );
    }
    return null;
}
