/** Below this speed the dog is standing. */
export const MIN_MOVING_MS = 0.3;

/** Above this speed a reading is noise. */
export const MAX_PLAUSIBLE_MS = 15;
