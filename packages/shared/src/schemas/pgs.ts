export const pgsRoutes = {};
