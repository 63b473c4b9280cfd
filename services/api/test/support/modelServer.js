import Fastify from 'fastify';

export const MOCK_REPLY = 'Try a glass of cold water and a short walk first.';

export function createCompletion(content, finishReason = 'stop') {
  return { choices: [{ message: { role: 'assistant', content }, finish_reason: finishReason }] };
}

/** Starts a mock chat-completions server. Assign a Fastify `handler` to change its response. */
export async function startMockModelServer() {
  const app = Fastify({ forceCloseConnections: true });
  const modelServer = {
    requests: [],
    handler: () => createCompletion(MOCK_REPLY),
    close: () => app.close(),
  };
  app.post('/v1/chat/completions', async (request, reply) => {
    modelServer.requests.push({ headers: request.headers, body: request.body });
    return modelServer.handler(request, reply);
  });
  modelServer.url = `${await app.listen({ host: '127.0.0.1', port: 0 })}/v1`;
  return modelServer;
}
