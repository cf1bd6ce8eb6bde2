export const siteRoutes = [];
