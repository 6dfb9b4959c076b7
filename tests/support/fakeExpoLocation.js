const INITIAL_STATE = {
    accuracy: 'none',
    refusalCount: 0,
    promptAnswer: 'fine',
    promptCount: 0,
    isLocationOn: true,
    isForegrounded: true,
    taskOptions: null,
};

/** The phone's state. `promptAnswer` is the accuracy that the user grants: 'fine', 'coarse' or 'none'. */
export const locationState = { ...INITIAL_STATE };

export function resetLocationState(overrides) {
    Object.assign(locationState, INITIAL_STATE, overrides);
}

function getPermission() {
    const { accuracy, refusalCount } = locationState;
    const granted = accuracy !== 'none';
    const refusedStatus = refusalCount === 0 ? 'undetermined' : 'denied';
    return {
        granted,
        status: granted ? 'granted' : refusedStatus,
        canAskAgain: granted || refusalCount < 2,
        android: { accuracy },
    };
}

/** expo-location on Android, after its LocationModule.kt. */
export const fakeExpoLocation = {
    Accuracy: { Lowest: 1 },
    PermissionStatus: { UNDETERMINED: 'undetermined' },
    getForegroundPermissionsAsync: async () => getPermission(),
    async requestForegroundPermissionsAsync() {
        if (locationState.accuracy !== 'fine' && getPermission().canAskAgain) {
            locationState.promptCount += 1;
            locationState.accuracy = locationState.promptAnswer;
            locationState.refusalCount += locationState.promptAnswer === 'none' ? 1 : 0;
        }
        return getPermission();
    },
    hasServicesEnabledAsync: async () => locationState.isLocationOn,
    async startLocationUpdatesAsync(_taskName, options) {
        if (!getPermission().granted || !options.foregroundService) {
            throw new Error('LocationBackgroundUnauthorizedException');
        }
        if (!locationState.isForegrounded) {
            throw new Error('ForegroundServiceStartNotAllowedException');
        }
        locationState.taskOptions = options;
    },
    hasStartedLocationUpdatesAsync: async () => locationState.taskOptions !== null,
    async stopLocationUpdatesAsync() {
        if (!locationState.taskOptions) {
            throw new Error('TaskNotFoundException');
        }
        locationState.taskOptions = null;
    },
};
