// The demo- prefix makes the Firebase CLI refuse every call to a real service.
export const PROJECT_ID = 'demo-trotwell';

export const EMULATOR_FIREBASE_CONFIG = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };
