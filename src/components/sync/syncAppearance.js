export const APPEARANCE_BY_SYNC_STATE = {
    failed: { icon: 'alert-circle', tone: 'danger' },
    offline: { icon: 'cloud-offline', tone: 'warning' },
    paused: { icon: 'pause-circle', tone: 'warning' },
    stalled: { icon: 'cloud-offline', tone: 'warning' },
    firstSync: { icon: 'cloud-download', tone: 'primary' },
    syncing: { icon: 'sync', tone: 'primary' },
    synced: { icon: 'cloud-done', tone: 'success' },
};

export const ICONS_BY_RECORD_TYPE = {
    user: 'options',
    treadmill: 'bluetooth',
    workout: 'list',
    dog: 'paw',
    photo: 'image',
    weightEntry: 'scale',
    dogWorkout: 'list',
    session: 'speedometer',
    competition: 'trophy',
    entrant: 'paw',
    run: 'stopwatch',
};
