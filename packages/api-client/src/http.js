import { createValidator } from '@dwindle/schemas';
import axios from 'axios';

/** Creates an axios instance. Without `baseUrl`, every request rejects before it is sent. */
export function createHttpClient(baseUrl, timeoutMs) {
  const http = axios.create({ baseURL: baseUrl, timeout: timeoutMs });
  http.interceptors.request.use(config => {
    if (!baseUrl) {
      throw new Error('The API client has no baseUrl.');
    }
    return config;
  });
  return http;
}

/**
 * Returns a function that gives a response's body, and throws unless it matches `schema`.
 * The status is not enough: a captive portal answers 200 with its login page.
 */
export function createBodyReader(schema) {
  const findError = createValidator(schema);
  return function readBody(response) {
    const error = findError(response.data);
    if (error) {
      throw new Error(`Invalid API response: body${error.instancePath} ${error.message}.`);
    }
    return response.data;
  };
}
