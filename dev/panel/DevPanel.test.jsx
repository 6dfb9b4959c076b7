import { fireEvent, render, screen } from '@testing-library/react-native';
import { Buffer } from 'node:buffer';

import { createFakeClock } from '../fakes/createFakeClock.js';
import { createFakeNetwork } from '../fakes/createFakeNetwork.js';
import { createFakeSensor } from '../fakes/createFakeSensor.js';
import { addDemoSensors } from '../simulator/demoSensors.js';
import DevPanel from './DevPanel.jsx';
import { TRACES } from './traces.js';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function openPanel() {
    const clock = createFakeClock();
    const props = {
        simulator: createFakeSensor({ clock }),
        network: createFakeNetwork(),
        pushGateway: { emitMessage: jest.fn() },
    };
    addDemoSensors(props.simulator);
    render(<DevPanel {...props} />);
    pressButton('Open dev panel');
    return { clock, ...props };
}

test('sets the speed of the selected sensor only', () => {
    const { simulator } = openPanel();

    pressButton('Simulated sensor: SPD-31958');
    pressButton(/: Trot$/);

    expect(simulator.getSensors().map((sensor) => sensor.getSnapshot().speedMs)).toEqual([0, 2.8, 0, 0]);
});

test("plays a trace's bytes over the link", () => {
    const { clock, simulator } = openPanel();
    const onPacket = jest.fn();
    const tracePackets = TRACES[0].events.filter(({ type }) => type === 'packet');
    simulator.getSensors()[0].openLink({ onPacket, onBatteryLevel: jest.fn(), onDrop: jest.fn() });

    pressButton(/Steady walk/);
    clock.advance(tracePackets[9].atMillis);

    expect(onPacket.mock.calls.map(([bytes]) => Buffer.from(bytes).toString('hex'))).toEqual(
        tracePackets.slice(0, 10).map(({ hex }) => hex),
    );
});

test('denies Bluetooth', () => {
    const { simulator } = openPanel();

    pressButton('Bluetooth: Denied');

    expect(simulator.bluetooth.getSnapshot()).toBe('blocked');
});

test('goes offline', () => {
    const { network } = openPanel();

    pressButton('Network: Offline');

    expect(network.getSnapshot().isOnline).toBe(false);
});
