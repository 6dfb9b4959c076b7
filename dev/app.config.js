import appConfig from '../app.config.js';

const { name, slug, scheme, version, userInterfaceStyle } = appConfig;

export default {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
    android: { package: appConfig.android.package },
};
