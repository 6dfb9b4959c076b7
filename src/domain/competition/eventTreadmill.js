/**
 * Returns the treadmill that the runs of `competition` are measured on. A draft follows the treadmill's record; from
 * the first run on, the competition's own diameter applies. A co-organizer's `treadmills` lack the record.
 */
export function getEventTreadmill(competition, treadmills) {
    const record = treadmills.find((treadmill) => treadmill.id === competition.treadmillId);
    const calibration = record && competition.status === 'draft' ? record : competition;
    return {
        id: competition.treadmillId,
        nickname: record?.nickname ?? 'Event treadmill',
        rollerDiameterMm: calibration.rollerDiameterMm,
        sensorName: record?.sensorName ?? competition.sensorName,
    };
}

/** Returns the fields that a competition stores of its treadmill. */
export function getTreadmillFields({ id, rollerDiameterMm, sensorName }) {
    return { treadmillId: id, rollerDiameterMm, sensorName };
}

/** Returns the parameters with which the pairing screen works without a treadmill record. */
export function getPairingParams({ id, nickname, rollerDiameterMm, sensorName }) {
    return { treadmillId: id, nickname, rollerDiameterMm, sensorName };
}
