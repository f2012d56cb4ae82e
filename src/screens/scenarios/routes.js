export const scenarioRoutes = [];
