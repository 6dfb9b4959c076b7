import { createObservable } from '../../src/utils/createObservable.js';
import { createMotion } from './createMotion.js';
import { createRandom } from './createRandom.js';
import { createRevolutionCounter } from './createRevolutionCounter.js';
import { encodeCadencePacket, encodeSpeedPacket } from './encodePacket.js';

const CONSTANT_SPEED_DURATION_SEC = 7 * 24 * 3600;

function decodeHex(hex) {
    return Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16));
}

/**
 * A speed sensor on a roller that moves in `clock` time and emits real CSC bytes.
 * It is an observable of the state that its setters change.
 */
export function createSimulatedSensor({
    clock,
    id,
    name = id,
    rollerDiameterMm = 50,
    notificationIntervalMillis = 1000,
    jitterMillis = 0,
    seed = 1,
    rssi = -55,
    batteryPercent = 82,
}) {
    const getRandom = createRandom(seed);
    const counter = createRevolutionCounter({ rollerDiameterMm, getRandom });
    const state = createObservable({
        speedMs: 0,
        isReachable: true,
        isCadenceMode: false,
        isPlayingTrace: false,
        rssi,
        batteryPercent,
    });
    let link = null;
    let cancelNotification = () => {};
    let cancelTraceEvent = () => {};

    function scheduleNotification(delayMillis) {
        cancelNotification = clock.setTimer(() => {
            const { isCadenceMode, isPlayingTrace } = state.getSnapshot();
            const measurement = counter.readMeasurement(clock.getMonotonicMillis());
            scheduleNotification(notificationIntervalMillis + (getRandom() - 0.5) * jitterMillis);
            if (!isPlayingTrace) {
                link.onPacket((isCadenceMode ? encodeCadencePacket : encodeSpeedPacket)(measurement));
            }
        }, delayMillis);
    }

    function closeLink() {
        cancelNotification();
        link = null;
    }

    function dropLink() {
        const droppedLink = link;
        closeLink();
        droppedLink?.onDrop();
    }

    function setReachable(isReachable) {
        state.updateSnapshot({ isReachable });
        if (!isReachable) {
            dropLink();
        }
    }

    function playProfile(profile) {
        cancelTraceEvent();
        counter.startMotion(createMotion(profile), clock.getMonotonicMillis());
        state.updateSnapshot({ speedMs: 0, isPlayingTrace: false });
    }

    function setSpeed(speedMs) {
        playProfile([{ durationSec: CONSTANT_SPEED_DURATION_SEC, speedMs }]);
        state.updateSnapshot({ speedMs });
    }

    function scheduleTraceEvent(events, eventIndex, startMillis) {
        const event = events[eventIndex];
        if (!event) {
            state.updateSnapshot({ isPlayingTrace: false });
            return;
        }
        const delayMillis = Math.max(startMillis + event.atMillis - clock.getMonotonicMillis(), 0);
        cancelTraceEvent = clock.setTimer(() => {
            scheduleTraceEvent(events, eventIndex + 1, startMillis);
            if (event.type === 'packet') {
                link?.onPacket(event.bytes ?? decodeHex(event.hex));
            } else if (event.type === 'disconnect' || event.type === 'connect') {
                setReachable(event.type === 'connect');
            }
        }, delayMillis);
    }

    return {
        id,
        name,
        subscribe: state.subscribe,
        getSnapshot: state.getSnapshot,

        /** `nextLink` is `{ onPacket, onBatteryLevel, onDrop }`. A sensor serves one link at a time. */
        openLink(nextLink) {
            link = nextLink;
            scheduleNotification(0);
            link.onBatteryLevel(state.getSnapshot().batteryPercent);
        },
        closeLink,
        dropLink,
        isLinked: () => link !== null,

        setSpeed,
        setRevolutionsPerSec: (revolutionsPerSec) => setSpeed(revolutionsPerSec * counter.circumferenceM),
        playProfile,

        /** Sends the trace's packets and link events in place of the roller's. */
        playTrace(trace) {
            setSpeed(0);
            state.updateSnapshot({ isPlayingTrace: true });
            scheduleTraceEvent(trace.events, 0, clock.getMonotonicMillis());
        },

        /** An unreachable sensor is out of range or asleep. Its count continues. */
        setReachable,
        setCadenceMode: (isCadenceMode) => state.updateSnapshot({ isCadenceMode }),
        setBatteryPercent(nextBatteryPercent) {
            state.updateSnapshot({ batteryPercent: nextBatteryPercent });
            link?.onBatteryLevel(nextBatteryPercent);
        },
    };
}
