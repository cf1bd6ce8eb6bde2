export const recoveryRoutes = [];
