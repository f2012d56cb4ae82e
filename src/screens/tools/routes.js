export const toolRoutes = [];
