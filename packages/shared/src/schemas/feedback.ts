export const feedbackRoutes = {};
