export const duesRoutes = {};
