const { withInfoPlist } = require('expo/config-plugins');

/** Removes the `fetch` background mode that expo-task-manager always adds. App Review rejects unused modes. */
module.exports = function withoutBackgroundFetch(config) {
    return withInfoPlist(config, (plistConfig) => {
        const { UIBackgroundModes = [] } = plistConfig.modResults;
        plistConfig.modResults.UIBackgroundModes = UIBackgroundModes.filter((mode) => mode !== 'fetch');
        return plistConfig;
    });
};
