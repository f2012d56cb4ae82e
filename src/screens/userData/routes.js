export const userDataRoutes = [];
