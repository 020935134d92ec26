export const dailyWorkRoutes = {};
