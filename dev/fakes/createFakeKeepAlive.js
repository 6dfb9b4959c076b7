/** The `keepAlive` adapter as on Android, with the permission and location services under test control. */
export function createFakeKeepAlive({ permission = 'granted', isLocationOn = true } = {}) {
    const state = { permission, isLocationOn, promptAnswer: 'granted', isRunning: false };

    return {
        getPermission: async () => state.permission,
        async requestPermission() {
            if (state.permission === 'undetermined' || state.permission === 'denied') {
                state.permission = state.promptAnswer;
            }
            return state.permission;
        },
        async start() {
            if (state.permission !== 'granted') {
                return 'permission-missing';
            }
            if (!state.isLocationOn) {
                return 'location-off';
            }
            state.isRunning = true;
            return 'running';
        },
        async stop() {
            state.isRunning = false;
        },

        isRunning: () => state.isRunning,
        setRunning: (isRunning) => Object.assign(state, { isRunning }),
        setPermission: (nextPermission) => Object.assign(state, { permission: nextPermission }),
        setPromptAnswer: (promptAnswer) => Object.assign(state, { promptAnswer }),
        setLocationOn: (isOn) => Object.assign(state, { isLocationOn: isOn }),
    };
}
