export { createCatalogClient } from './catalogClient.js';
export { createCoachClient } from './coachClient.js';
