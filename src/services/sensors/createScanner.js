import { createObservable } from '../../utils/createObservable.js';
import { createThrottledScan } from './createThrottledScan.js';

const REFRESH_INTERVAL_MILLIS = 1000;
const MISSED_REFRESH_LIMIT = 15;

/**
 * Lists nearby sensors while a scan is open, as an observable of `{ sensors, locationAccess, hasFailed }`.
 * Sensors are `{ id, name, rssi }` in discovery order, so that rows do not move under a finger.
 */
export function createScanner({ sensor, clock, appState, getSensorIds }) {
    const state = createObservable({ sensors: [], locationAccess: 'granted', hasFailed: false });
    const resultsById = new Map();
    const users = new Set();
    let cancelRefresh = () => {};

    const scan = createThrottledScan({
        sensor,
        clock,
        onSensor: recordSensor,
        onError() {
            state.updateSnapshot({ hasFailed: true });
            refreshLocationAccess();
        },
    });

    function publishResults() {
        const sensors = [...resultsById.values()].map(({ id, name, rssi }) => ({ id, name, rssi }));
        state.updateSnapshot({ sensors });
    }

    function recordSensor({ id, name, rssi }) {
        const previous = resultsById.get(id);
        resultsById.set(id, {
            id,
            // Many sensors send their name only in some advertisements.
            name: name ?? previous?.name ?? null,
            rssi: rssi ?? previous?.rssi ?? null,
            missedRefreshCount: 0,
        });
        if (state.getSnapshot().hasFailed && scan.isRunning()) {
            state.updateSnapshot({ hasFailed: false });
        }
        if (!previous) {
            publishResults();
        }
    }

    function removeSilentSensors() {
        for (const result of resultsById.values()) {
            result.missedRefreshCount += 1;
            if (result.missedRefreshCount > MISSED_REFRESH_LIMIT) {
                resultsById.delete(result.id);
            }
        }
    }

    function refreshResults() {
        cancelRefresh = clock.setTimer(refreshResults, REFRESH_INTERVAL_MILLIS);
        if (scan.isRunning()) {
            removeSilentSensors();
        }
        // A connected sensor stops advertising, so its signal is read from the link.
        for (const id of getSensorIds('connected')) {
            recordSensor({ id });
            sensor.readRssi(id).then((rssi) => recordSensor({ id, rssi }));
        }
        publishResults();
    }

    /** Missing location access does not rule out a scan, since Android 12 can allow one without it. */
    function updateScan() {
        const canScan =
            sensor.bluetooth.getSnapshot() === 'ready' &&
            appState.getSnapshot().isActive &&
            // A running scan makes connection attempts fail on many Android phones.
            getSensorIds('connecting').length === 0;
        if (!canScan) {
            scan.stop();
        } else if (users.size > 0) {
            scan.start();
        } else {
            scan.release();
        }
    }

    function setLocationAccess(locationAccess) {
        // A scan started without access stays silent after it is granted.
        if (locationAccess === 'granted' && state.getSnapshot().locationAccess !== 'granted') {
            scan.stop();
        }
        state.updateSnapshot({ locationAccess });
        updateScan();
    }

    async function refreshLocationAccess() {
        if (users.size > 0) {
            setLocationAccess(await sensor.getLocationAccess());
        }
    }

    async function requestLocationAccess() {
        setLocationAccess(await sensor.requestLocationAccess());
    }

    function openScan() {
        const user = {};
        if (users.size === 0) {
            if (!scan.isRunning()) {
                resultsById.clear();
            }
            state.updateSnapshot({ hasFailed: false });
            refreshResults();
        }
        users.add(user);
        updateScan();
        refreshLocationAccess();

        return function closeScan() {
            if (users.delete(user) && users.size === 0) {
                cancelRefresh();
                updateScan();
            }
        };
    }

    return {
        subscribe: state.subscribe,
        getSnapshot: state.getSnapshot,
        openScan,
        updateScan,
        refreshLocationAccess,
        requestLocationAccess,
        dispose() {
            users.clear();
            cancelRefresh();
            scan.dispose();
        },
    };
}
