export const competitionRoutes = [];
