import '../../support/adminEnvironment.js';

import { randomUUID } from 'node:crypto';

process.env.GCLOUD_PROJECT = `demo-isolated-${randomUUID().slice(0, 8)}`;
