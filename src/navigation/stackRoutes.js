import { accountRoutes } from './routes/accountRoutes.js';
import { competitionRoutes } from './routes/competitionRoutes.js';
import { dogRoutes } from './routes/dogRoutes.js';
import { liveRoutes } from './routes/liveRoutes.js';
import { reviewRoutes } from './routes/reviewRoutes.js';
import { sharingRoutes } from './routes/sharingRoutes.js';
import { syncRoutes } from './routes/syncRoutes.js';
import { treadmillRoutes } from './routes/treadmillRoutes.js';
import { workoutRoutes } from './routes/workoutRoutes.js';

/** The screens above the tabs, as `{ name, component, path?, options?, hidesLiveBar? }`. `path` is a deep link. */
export const stackRoutes = [
    ...liveRoutes,
    ...reviewRoutes,
    ...workoutRoutes,
    ...treadmillRoutes,
    ...dogRoutes,
    ...sharingRoutes,
    ...competitionRoutes,
    ...syncRoutes,
    ...accountRoutes,
];
