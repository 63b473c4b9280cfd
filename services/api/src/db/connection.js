import knex from 'knex';
import { HttpError } from '../errors.js';

const CONNECTION_TIMEOUT_MS = 3_000;
const STATEMENT_TIMEOUT_MS = 3_000;
const POOL_SIZE = 10;

function createPool(connection) {
  return knex({
    client: 'pg',
    connection: { connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, ...connection },
    pool: { min: 0, max: POOL_SIZE },
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    // Keeps bound values, such as search queries, out of error messages.
    compileSqlOnError: false,
    // Knex prints each failed connection attempt and also rejects, so callers report it already.
    log: { warn() {} },
  });
}

/** Creates the pool that serves requests. */
export function createRequestPool(databaseUrl) {
  return createPool({
    connectionString: databaseUrl,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // The default of 0.3 misses one wrong letter in a four-letter word.
    options: '-c pg_trgm.similarity_threshold=0.2',
  });
}

/** Runs `callback` with a pool that has no statement timeout, for migrations and imports. */
export async function runWithDatabase(databaseUrl, callback) {
  const database = createPool({ connectionString: databaseUrl });
  try {
    return await callback(database);
  } finally {
    await database.destroy();
  }
}

/** Runs a Knex query on behalf of a request, and turns its failure into a 503. */
export async function runQuery(query) {
  try {
    // Covers a database that stops responding. Knex discards the connection after this timeout.
    return await query.timeout(STATEMENT_TIMEOUT_MS + 500);
  } catch (cause) {
    throw new HttpError(503, 'The database is unavailable.', { cause });
  }
}
