export const AUTO_PAUSE_SEC = 10 * 60;
export const MAX_SESSION_SEC = 6 * 60 * 60;
export const MIN_SESSION_SEC = 10;
export const SENSOR_LOST_SEC = 5;
export const CUT_OFF_TIMEOUT_SEC = 15;
