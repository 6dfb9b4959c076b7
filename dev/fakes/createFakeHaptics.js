export function createFakeHaptics() {
    const playedPatterns = [];
    return {
        play(pattern) {
            playedPatterns.push(pattern);
        },
        playedPatterns,
    };
}
