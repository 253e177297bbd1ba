export const bookingsRoutes = {};
