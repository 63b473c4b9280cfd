/**
 * A failure whose cause the UI can name. `code` is one of:
 * - 'unavailable': the storage rejected a read or a write
 * - 'corrupt': data does not parse or does not match its schema; `path` may point to the value
 * - 'newer': data has a format version above FORMAT_VERSION
 * - 'oversized': a storage value or a backup file exceeds its size limit
 * - 'empty', 'csv', 'foreign', 'truncated': a file is not a complete backup
 */
export class StorageError extends Error {
  constructor(code, message, { cause, path } = {}) {
    super(message, { cause });
    this.name = 'StorageError';
    this.code = code;
    this.path = path;
  }
}
