import { randomBytes } from 'node:crypto';
import { loadConfig } from '../../src/config.js';
import { runWithDatabase } from '../../src/db/connection.js';
import { prepareDatabase, replaceDatabaseName } from '../../src/db/prepare.js';

/** Creates a migrated, seeded database beside the one in DATABASE_URL. */
export async function createTestDatabase() {
  const serverUrl = loadConfig().DATABASE_URL;
  const name = `dwindle_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(serverUrl, name);
  await prepareDatabase(url);

  return {
    url,
    run: callback => runWithDatabase(url, callback),
    drop: () =>
      runWithDatabase(replaceDatabaseName(serverUrl, 'postgres'), database =>
        database.raw('drop database ??', [name])
      ),
  };
}
