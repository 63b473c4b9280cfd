import axios from 'axios';
import { HttpError } from '../errors.js';
import { extractReplyText } from './replyText.js';

const MAX_REPLY_TOKENS = 300;
const MAX_RESPONSE_BYTES = 1_000_000;
const TEMPERATURE = 0.6;

/** Creates a client for the operator's chat-completions server. Every failure is a 503. */
export function createModelClient(config) {
  const apiKey = config.COACH_MODEL_API_KEY;
  const http = axios.create({
    baseURL: config.COACH_MODEL_URL,
    headers: apiKey ? { authorization: `Bearer ${apiKey}` } : {},
    maxContentLength: MAX_RESPONSE_BYTES,
    // Conversations go to COACH_MODEL_URL only: not to a redirect target, nor through HTTP_PROXY.
    maxRedirects: 0,
    proxy: false,
  });
  let activeRequestCount = 0;

  async function requestCompletion(messages, signal) {
    const body = {
      model: config.COACH_MODEL_NAME || undefined,
      messages,
      max_tokens: MAX_REPLY_TOKENS,
      temperature: TEMPERATURE,
      stream: false,
    };
    const timeoutSignal = AbortSignal.timeout(config.COACH_TIMEOUT_MS);
    activeRequestCount += 1;
    try {
      const response = await http.post('/chat/completions', body, {
        signal: AbortSignal.any([signal, timeoutSignal]),
      });
      return response.data;
    } catch (error) {
      const reason = timeoutSignal.aborted ? 'timeout' : (error.response?.status ?? error.code);
      throw new HttpError(503, `The model request failed (${reason}).`);
    } finally {
      activeRequestCount -= 1;
    }
  }

  return {
    async generateReply(messages, signal) {
      if (!config.COACH_MODEL_URL) {
        throw new HttpError(503, 'COACH_MODEL_URL is not set.');
      }
      if (activeRequestCount >= config.COACH_CONCURRENCY) {
        throw new HttpError(503, 'The model is at its COACH_CONCURRENCY limit.');
      }
      const text = extractReplyText(await requestCompletion(messages, signal));
      if (!text) {
        throw new HttpError(503, 'The model returned no text.');
      }
      return text;
    },
  };
}
