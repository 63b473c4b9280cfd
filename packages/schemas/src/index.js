export * from './api.js';
export * from './enums.js';
export * from './limits.js';
export * from './records.js';
