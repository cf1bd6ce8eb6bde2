export const recoveryRoutes = {};
