export const savingsRoutes = [];
