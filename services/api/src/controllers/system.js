import { runQuery } from '../db/connection.js';

export async function getHealth(request, reply) {
  await runQuery(request.server.database.raw('select 1'));
  reply.header('cache-control', 'no-store');
  return { status: 'ok' };
}

export async function getOpenApiDocument(request) {
  return request.server.swagger();
}
