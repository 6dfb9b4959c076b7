export const treadmillRoutes = [];
