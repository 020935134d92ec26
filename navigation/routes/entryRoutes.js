export const entryRoutes = {};
