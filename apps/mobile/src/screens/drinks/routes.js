export const drinkRoutes = [];
