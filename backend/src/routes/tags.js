export const tagRoutes = {};
