export const mapRoutes = [];
