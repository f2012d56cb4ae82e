export const socialSecurityRoutes = [];
