/** Returns the build's settings. Throws an error that names every missing variable. */
export function readEnvironment() {
    // Expo inlines a variable only where its full name follows `process.env.`.
    const variables = {
        EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
        EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
        EXPO_PUBLIC_BUGSNAG_API_KEY: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
        EXPO_PUBLIC_APP_STORE_ID: process.env.EXPO_PUBLIC_APP_STORE_ID,
    };

    const missingNames = Object.keys(variables).filter((name) => !variables[name]?.trim());
    if (missingNames.length > 0) {
        throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
    }

    return {
        firebaseConfig: {
            apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
            projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
            appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
        },
        bugsnagApiKey: variables.EXPO_PUBLIC_BUGSNAG_API_KEY,
        appStoreId: variables.EXPO_PUBLIC_APP_STORE_ID,
    };
}
