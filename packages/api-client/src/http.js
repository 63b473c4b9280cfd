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
 * Returns the body of `response`, and throws unless the Ajv function `validate` accepts it.
 * The status is not enough: a captive portal answers 200 with its login page.
 */
export function readBody(response, validate) {
  if (!validate(response.data)) {
    const [error] = validate.errors;
    throw new Error(`Invalid API response: body${error.instancePath} ${error.message}.`);
  }
  return response.data;
}
