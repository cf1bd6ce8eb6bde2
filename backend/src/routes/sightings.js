export const sightingRoutes = {};
