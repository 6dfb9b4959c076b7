import BluetoothBanner from '../../components/treadmills/BluetoothBanner.jsx';
import ScanIllustration from '../../components/treadmills/ScanIllustration.jsx';
import ScanProblemBanner from '../../components/treadmills/ScanProblemBanner.jsx';
import SearchingRow from '../../components/treadmills/SearchingRow.jsx';
import SensorProblemBanner from '../../components/treadmills/SensorProblemBanner.jsx';
import SensorRow from '../../components/treadmills/SensorRow.jsx';
import SpeedCheckCard from '../../components/treadmills/SpeedCheckCard.jsx';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import RowCard from '../../components/ui/RowCard.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import { useSensorPairing } from '../../hooks/useSensorPairing.js';

export default function SensorPairingScreen({ route }) {
    const pairing = useSensorPairing(route.params ?? {});
    const { target, scan, rows, selectedRow, reading } = pairing;
    const isWorking = reading.status === 'connected' && !reading.isCadenceOnly;

    if (scan.bluetoothStatus !== 'ready' && scan.bluetoothStatus !== 'unknown') {
        return (
            <Screen title="Pair a sensor" subtitle={target.nickname}>
                <BluetoothBanner />
                <EmptyState
                    icon="bluetooth"
                    tone="neutral"
                    title="Waiting for Bluetooth"
                    message="Nearby sensors appear here as soon as Trotwell can use it."
                />
            </Screen>
        );
    }

    // The speed check sits in the footer, so that it stays in view under a long list.
    const footer = (
        <>
            {isWorking && <SpeedCheckCard reading={reading} hasDiameter={Boolean(target.rollerDiameterMm)} />}
            <Button
                label="Use this sensor"
                isDisabled={!isWorking}
                isBusy={pairing.isPairing}
                onPress={pairing.pairSelection}
            />
        </>
    );
    return (
        <Screen title="Pair a sensor" subtitle={target.nickname} footer={footer}>
            {rows.length === 0 && <ScanProblemBanner scan={scan} />}
            <SensorProblemBanner reading={reading} />
            <ScanIllustration isPulsing={!selectedRow} />
            <SectionHeader title="Nearby sensors" />
            <RowCard>
                {rows.length === 0 && <SearchingRow sensorName={target.sensorName} />}
                {rows.map((row) => (
                    <SensorRow
                        key={row.id}
                        sensor={row}
                        reading={row === selectedRow ? reading : null}
                        onPress={() => pairing.selectRow(row)}
                    />
                ))}
            </RowCard>
        </Screen>
    );
}
