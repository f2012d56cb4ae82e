export const partnerRoutes = [];
