export const uploadsRoutes = {};
