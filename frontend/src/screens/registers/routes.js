export const registerRoutes = [];
