import {
    impactAsync,
    ImpactFeedbackStyle,
    notificationAsync,
    NotificationFeedbackType,
    selectionAsync,
} from 'expo-haptics';

const PLAYERS_BY_PATTERN = {
    selection: () => selectionAsync(),
    impact: () => impactAsync(ImpactFeedbackStyle.Medium),
    success: () => notificationAsync(NotificationFeedbackType.Success),
    warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createHaptics() {
    return {
        play(pattern) {
            // A device without a vibrator rejects, which must not fail the action that the feedback accompanies.
            return PLAYERS_BY_PATTERN[pattern]().catch(() => {});
        },
    };
}
