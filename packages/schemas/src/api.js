export * from './catalogApi.js';
export * from './coachApi.js';
