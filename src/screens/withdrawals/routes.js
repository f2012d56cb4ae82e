export const withdrawalRoutes = [];
