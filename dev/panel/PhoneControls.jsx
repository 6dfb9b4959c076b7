import { useObservable } from '../../src/hooks/useObservable.js';
import PanelGroup from './PanelGroup.jsx';

const BLUETOOTH_OPTIONS = [
    { label: 'On', status: 'ready' },
    { label: 'Off', status: 'off' },
    { label: 'Denied', status: 'blocked' },
];
const PUSH_MESSAGE = { title: 'Test message', body: 'Sent from the dev panel.' };

export default function PhoneControls({ simulator, network, pushGateway }) {
    const bluetoothStatus = useObservable(simulator.bluetooth);
    const { isOnline } = useObservable(network);

    return (
        <>
            <PanelGroup
                title="Bluetooth"
                buttons={BLUETOOTH_OPTIONS.map(({ label, status }) => ({
                    label,
                    isSelected: status === bluetoothStatus,
                    onPress: () => simulator.setBluetoothStatus(status),
                }))}
            />
            <PanelGroup
                title="Network"
                buttons={[
                    { label: 'Offline', isSelected: !isOnline, onPress: () => network.setOnline(!isOnline) },
                    { label: 'Send a push message', onPress: () => pushGateway.emitMessage(PUSH_MESSAGE) },
                ]}
            />
        </>
    );
}
