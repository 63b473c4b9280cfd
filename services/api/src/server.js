import { buildApp } from './app.js';
import { prepareDatabase } from './db/prepare.js';

/** Creates, migrates and seeds the database, then listens. Resolves to the Fastify app. */
export async function startServer(config) {
  await prepareDatabase(config.DATABASE_URL);
  const app = await buildApp(config);
  try {
    await app.listen({ host: config.HOST, port: config.PORT });
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}
