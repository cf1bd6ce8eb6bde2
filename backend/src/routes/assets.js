export const assetRoutes = {};
