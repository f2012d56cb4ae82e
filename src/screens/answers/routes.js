export const answerRoutes = [];
