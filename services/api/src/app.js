import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { createModelClient } from './coach/modelClient.js';
import { scheduleReportExpiry } from './coach/reportExpiry.js';
import { createRequestPool } from './db/connection.js';
import { createBarcodeLoader } from './db/drinks.js';
import { handleError, handleUnknownRoute } from './errors.js';
import { AnonymousLogController } from './requestLog.js';
import { registerCatalogRoutes } from './routes/catalog.js';
import { registerCoachRoutes } from './routes/coach.js';
import { registerSystemRoutes } from './routes/system.js';

// The largest valid body, a Coach request with a full history, is about 85 kB of UTF-8.
const BODY_LIMIT_BYTES = 100_000;
const REQUEST_TIMEOUT_MS = 15_000;

/** Builds the Fastify app for a migrated database. `logStream` defaults to standard output. */
export async function buildApp(config, { logStream } = {}) {
  const app = Fastify({
    logger: { level: config.LOG_LEVEL, stream: logStream },
    logController: new AnonymousLogController(),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUST_PROXY || false,
  });

  app.decorate('config', config);
  app.decorate('database', createRequestPool(config.DATABASE_URL));
  app.decorate('barcodeLoader', createBarcodeLoader(app.database));
  app.decorate('modelClient', createModelClient(config));
  app.addHook('onClose', () => app.database.destroy());
  // Otherwise a connection that is busy at shutdown stays open for the whole keep-alive timeout.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  scheduleReportExpiry(app);

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);

  // The server sends only JSON, to which a content security policy does not apply.
  await app.register(helmet, { contentSecurityPolicy: false });
  await app.register(cors, { origin: config.CORS_ORIGINS.map(origin => origin.trim()) });
  await app.register(rateLimit, { global: false, timeWindow: '1 minute' });
  await app.register(swagger, { openapi: { info: { title: 'Dwindle API', version: '1.0.0' } } });

  await app.register(registerCatalogRoutes, { prefix: '/catalog' });
  await app.register(registerCoachRoutes, { prefix: '/coach' });
  await app.register(registerSystemRoutes);
  return app;
}
