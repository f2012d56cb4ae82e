export const cashFlowRoutes = [];
