import { findUrgentReply } from '@dwindle/coach';
import { buildPrompt } from '../coach/prompt.js';
import { insertReport } from '../db/reports.js';

/** A preHandler hook that ends the request with the fixed reply if the message is urgent. */
export async function answerUrgentMessage(request, reply) {
  const text = findUrgentReply(request.body.text);
  if (text) {
    return reply.send({ text });
  }
}

export async function answerMessage(request, reply) {
  // request.signal follows the request stream, which closes as soon as the body has been read.
  const disconnection = new AbortController();
  reply.raw.once('close', () => disconnection.abort());

  const messages = buildPrompt(request.body);
  return { text: await request.server.modelClient.generateReply(messages, disconnection.signal) };
}

export async function reportReply(request, reply) {
  await insertReport(request.server.database, request.body.text);
  return reply.code(204).send();
}
