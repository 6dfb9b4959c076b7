const GRAVITY_M_PER_SEC2 = 9.81;
// Quadrupeds of any size change gait at about the same Froude number, v² / (g·h).
const WALK_MAX_FROUDE_NUMBER = 0.4;
const TROT_MAX_FROUDE_NUMBER = 2.5;

export function suggestThresholds(shoulderHeightM) {
    const getSpeedMs = (froudeNumber) => Math.sqrt(froudeNumber * GRAVITY_M_PER_SEC2 * shoulderHeightM);
    return { walkMaxMs: getSpeedMs(WALK_MAX_FROUDE_NUMBER), trotMaxMs: getSpeedMs(TROT_MAX_FROUDE_NUMBER) };
}
