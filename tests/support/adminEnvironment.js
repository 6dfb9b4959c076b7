import { getEmulatorHosts, PROJECT_ID } from './emulators.js';

// firebase-admin reads these when it is first imported. Without the last one, it looks for a metadata server.
process.env.FIRESTORE_EMULATOR_HOST = getEmulatorHosts().firestore;
process.env.GCLOUD_PROJECT = PROJECT_ID;
process.env.METADATA_SERVER_DETECTION = 'none';
