export function createFakeSystemAppearance() {
    const state = { isSplashVisible: true, colorScheme: 'system', backgroundColor: null };

    return {
        state,
        hideSplashScreen: () => Object.assign(state, { isSplashVisible: false }),
        setColorScheme: (colorScheme) => Object.assign(state, { colorScheme }),
        setBackgroundColor: (backgroundColor) => Object.assign(state, { backgroundColor }),
    };
}
