export const organizationRoutes = {};
