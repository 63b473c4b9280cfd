import { LIMITS, validateCoachReply } from '@dwindle/schemas';
import { createHttpClient, readBody } from './http.js';

// Longer than the server's timeout for its model, so that the server's 503 arrives first.
const COACH_TIMEOUT_MS = 30_000;

/** Both calls reject on a timeout, a network failure, an error status or an invalid body. */
export function createCoachClient(baseUrl, { timeoutMs = COACH_TIMEOUT_MS } = {}) {
  const http = createHttpClient(baseUrl, timeoutMs);

  return {
    /** `history` is oldest first. Only the role and text of its last 10 messages are sent. */
    async sendMessage({ summary, history, text }) {
      const recentHistory = history
        .slice(-LIMITS.coachHistoryCount)
        .map(message => ({ role: message.role, text: message.text }));
      const response = await http.post('/coach/messages', {
        summary,
        history: recentHistory,
        text,
      });
      return readBody(response, validateCoachReply);
    },

    async reportReply(text) {
      await http.post('/coach/reports', { text }, { validateStatus: status => status === 204 });
    },
  };
}
