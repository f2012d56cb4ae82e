export const decisionRoutes = [];
