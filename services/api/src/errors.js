/** An expected failure. Its message is sent and logged, so it must not contain request data. */
export class HttpError extends Error {
  constructor(statusCode, message, options) {
    super(message, options);
    this.statusCode = statusCode;
  }
}

export function createErrorSchema(description) {
  return {
    description,
    type: 'object',
    required: ['message'],
    properties: { message: { type: 'string' } },
  };
}

// The message of an unexpected error may quote request data, so only its frames are logged.
function listStackFrames(error) {
  return error.stack.split('\n').filter(line => line.startsWith('    at '));
}

export function handleError(error, request, reply) {
  const route = request.routeOptions.url;
  reply.header('cache-control', 'no-store');

  if (error.statusCode < 500) {
    return reply.code(error.statusCode).send({ message: error.message });
  }
  if (error instanceof HttpError) {
    request.log.warn({ route, cause: error.cause?.code ?? error.cause?.name }, error.message);
    return reply.code(error.statusCode).header('retry-after', 5).send({ message: error.message });
  }
  request.log.error({ route, name: error.name, frames: listStackFrames(error) }, 'Request failed.');
  return reply.code(500).send({ message: 'Internal server error.' });
}

export function handleUnknownRoute() {
  throw new HttpError(404, 'Unknown route.');
}
