export {
  validateCatalogDrink,
  validateCatalogSearchResult,
  validateCoachReply,
  validateEvents,
  validateProfile,
  validateWatchAction,
} from '../generated/validators.cjs';
export * from './catalogApi.js';
export * from './coachApi.js';
export * from './enums.js';
export * from './limits.js';
export * from './records.js';
