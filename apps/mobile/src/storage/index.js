export { createBackup, pickBackup, restoreBackup } from './backup';
export { MAX_BACKUP_BYTES, parseBackup } from './backupFile';
export { serializeLogsCsv } from './csv';
export { deleteAllData } from './deleteAll';
export { createEmptyRecords } from './records';
export { salvageRecords } from './salvage';
export { createStore } from './store';
