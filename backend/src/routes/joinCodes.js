export const joinCodeRoutes = {};
