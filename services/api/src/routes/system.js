import { getHealth, getOpenApiDocument } from '../controllers/system.js';
import { createErrorSchema } from '../errors.js';

export async function registerSystemRoutes(app) {
  app.get('/health', {
    schema: {
      summary: 'Check that the server reaches its database',
      response: {
        200: { type: 'object', properties: { status: { type: 'string', enum: ['ok'] } } },
        503: createErrorSchema('The database is unavailable.'),
      },
    },
    handler: getHealth,
  });

  app.get('/openapi.json', { schema: { hide: true }, handler: getOpenApiDocument });
}
