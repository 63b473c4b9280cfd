/**
 * `MIGRATIONS[n - 1]` is a pure function from the flat records of format n to those of format
 * n + 1. Appending one raises FORMAT_VERSION. A released migration is never edited or removed.
 */
export const MIGRATIONS = [];
