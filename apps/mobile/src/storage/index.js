export { createEmptyRecords } from './records';
export { createStore } from './store';
