import { LogController } from 'fastify';

/**
 * Logs one line a request, with the route's pattern in place of its URL. Fastify's default lines
 * contain the client's IP address, the search query and the barcode.
 */
export class AnonymousLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  requestCompleted(error, request, reply) {
    const level = reply.statusCode < 400 ? 'debug' : 'info';
    request.log[level]({
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
  }
}
