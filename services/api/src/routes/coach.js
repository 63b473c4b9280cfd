import { coachReplySchema, coachRequestSchema } from '@dwindle/schemas';
import { answerMessage, answerUrgentMessage, reportReply } from '../controllers/coach.js';
import { createErrorSchema } from '../errors.js';

const errorResponses = {
  400: createErrorSchema('The body is invalid.'),
  413: createErrorSchema('The body is too large.'),
  429: createErrorSchema('The client is over COACH_RATE_LIMIT.'),
};

export async function registerCoachRoutes(app) {
  const rateLimit = { max: app.config.COACH_RATE_LIMIT };

  app.post('/messages', {
    schema: {
      summary: 'Get a reply from the Coach',
      body: coachRequestSchema,
      response: {
        200: coachReplySchema,
        503: createErrorSchema('The model is unconfigured, busy, slow or failing.'),
        ...errorResponses,
      },
    },
    // The order matters: an urgent message is answered even when the client is over its limit.
    preHandler: [answerUrgentMessage, app.rateLimit(rateLimit)],
    handler: answerMessage,
  });

  app.post('/reports', {
    config: { rateLimit },
    schema: {
      summary: 'Report a reply from the Coach',
      body: coachReplySchema,
      response: {
        204: { description: 'The text is stored for 30 days.', type: 'null' },
        503: createErrorSchema('The database is unavailable.'),
        ...errorResponses,
      },
    },
    handler: reportReply,
  });
}
