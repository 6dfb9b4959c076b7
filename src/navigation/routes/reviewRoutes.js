export const reviewRoutes = [];
