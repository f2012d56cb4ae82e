export const faqRoutes = [];
