import { useObservable } from '../../src/hooks/useObservable.js';
import PanelGroup from './PanelGroup.jsx';
import { TRACES } from './traces.js';

const SPEED_PRESETS = [
    { label: 'Still', speedMs: 0 },
    // 10 revolutions per second of a 50 mm roller.
    { label: 'Walk', speedMs: Math.PI / 2 },
    { label: 'Trot', speedMs: 2.8 },
    { label: 'Run', speedMs: 5.5 },
];
const SPEED_STEP_MS = 0.25;
const LOW_BATTERY_PERCENT = 8;
const FULL_BATTERY_PERCENT = 100;

// Five laps of a 3 m belt.
const CALIBRATION_PROFILE = [{ durationSec: 10, speedMs: 1.5 }];

export default function SensorControls({ sensor }) {
    const { speedMs, isPlayingTrace, isReachable, isCadenceMode, batteryPercent } = useObservable(sensor);
    const isBatteryLow = batteryPercent === LOW_BATTERY_PERCENT;

    return (
        <>
            <PanelGroup
                title={isPlayingTrace ? 'Speed (a trace is playing)' : `Speed (${speedMs.toFixed(2)} m/s)`}
                buttons={[
                    ...SPEED_PRESETS.map((preset) => ({
                        label: preset.label,
                        isSelected: !isPlayingTrace && preset.speedMs === speedMs,
                        onPress: () => sensor.setSpeed(preset.speedMs),
                    })),
                    { label: 'Slower', onPress: () => sensor.setSpeed(Math.max(speedMs - SPEED_STEP_MS, 0)) },
                    { label: 'Faster', onPress: () => sensor.setSpeed(speedMs + SPEED_STEP_MS) },
                ]}
            />
            <PanelGroup
                title="Faults"
                buttons={[
                    { label: 'Drop link', onPress: sensor.dropLink },
                    {
                        label: 'Out of range',
                        isSelected: !isReachable,
                        onPress: () => sensor.setReachable(!isReachable),
                    },
                    {
                        label: 'Cadence mode',
                        isSelected: isCadenceMode,
                        onPress: () => sensor.setCadenceMode(!isCadenceMode),
                    },
                    {
                        label: 'Low battery',
                        isSelected: isBatteryLow,
                        onPress: () =>
                            sensor.setBatteryPercent(isBatteryLow ? FULL_BATTERY_PERCENT : LOW_BATTERY_PERCENT),
                    },
                ]}
            />
            <PanelGroup
                title="Play"
                buttons={[
                    ...TRACES.map((trace) => ({
                        label: `${trace.label} (${trace.rollerDiameterMm} mm)`,
                        onPress: () => sensor.playTrace(trace),
                    })),
                    { label: '5 laps of a 3 m belt', onPress: () => sensor.playProfile(CALIBRATION_PROFILE) },
                ]}
            />
        </>
    );
}
