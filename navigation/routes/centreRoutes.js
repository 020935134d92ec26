export const centreRoutes = {};
