export const dogRoutes = [];
