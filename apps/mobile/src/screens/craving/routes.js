export const cravingRoutes = [];
