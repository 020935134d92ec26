export const beneficiaryRoutes = {};
