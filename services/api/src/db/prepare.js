import { fileURLToPath } from 'node:url';
import { seedDrinks } from '@dwindle/catalog';
import { runWithDatabase } from './connection.js';
import { replaceSeedDrinks } from './drinks.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const UNKNOWN_DATABASE_CODE = '3D000';

export class DatabaseConnectionError extends Error {
  constructor(databaseUrl, cause) {
    const { host, pathname } = new URL(databaseUrl);
    const reason = cause.message || cause.code;
    super(`Cannot connect to PostgreSQL at ${host}${pathname} (${reason}). Check DATABASE_URL.`, {
      cause,
    });
  }
}

/** Returns the URL of the database `name` on the same server as `databaseUrl`. */
export function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runWithDatabase(databaseUrl, database => database.raw('select 1'));
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runWithDatabase(replaceDatabaseName(databaseUrl, 'postgres'), database =>
      database.raw('create database ??', [name])
    );
  }
}

/** Creates the database if it is missing, migrates it and seeds it. Safe to repeat. */
export async function prepareDatabase(databaseUrl) {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (cause) {
    throw new DatabaseConnectionError(databaseUrl, cause);
  }
  await runWithDatabase(databaseUrl, async database => {
    await database.migrate.latest({ directory: MIGRATIONS_DIRECTORY });
    await replaceSeedDrinks(database, seedDrinks);
  });
}
