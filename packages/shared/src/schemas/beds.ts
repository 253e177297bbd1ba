export const bedsRoutes = {};
