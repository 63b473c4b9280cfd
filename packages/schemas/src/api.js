export * from './catalogApi.js';
export * from './coachApi.js';
export * from './validator.js';
