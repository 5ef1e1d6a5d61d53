import {AxiosError} from 'axios';

class HttpError extends Error {
  constructor(response) {
    super(`HTTP status ${response.status}`);
    this.response = response;
  }
}

/** A handler throws this to send an error response. */
export const createHttpError = (
  status,
  code,
  {fieldErrors, retryAfterSeconds} = {},
) =>
  new HttpError({
    status,
    data: {code, message: `fake server answered ${code}`, fieldErrors},
    headers: retryAfterSeconds
      ? {'retry-after': String(retryAfterSeconds)}
      : {},
  });

/** A handler returns this to answer as a captive portal does, with status 200. */
export const HTML_PAGE = '<!doctype html><title>Hall Wi-Fi</title>';

/** A handler throws this to send a proxy's error page. */
export const createProxyError = status =>
  new HttpError({status, data: HTML_PAGE, headers: {}});

/** A handler throws this to lose the request or its response. */
export const createNetworkError = () =>
  new AxiosError('Network Error', AxiosError.ERR_NETWORK);

/** A handler throws this to exceed the client's timeout. */
export const createTimeoutError = () =>
  new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);

const parseRequest = config => ({
  method: config.method.toUpperCase(),
  path: config.url,
  query: config.params ?? {},
  headers: config.headers.toJSON(),
  timeoutMs: config.timeout,
  body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
});

/** Creates an axios adapter that responds with what `handleRequest` returns. */
export const createFakeHttpAdapter =
  (handleRequest, getHeaders) => async config => {
    try {
      const body = await handleRequest(parseRequest(config));
      const data = typeof body === 'string' ? body : JSON.stringify(body);
      return {
        status: body === undefined ? 204 : 200,
        data,
        headers: getHeaders(),
        config,
      };
    } catch (error) {
      if (error instanceof HttpError) {
        const {message, response} = error;
        throw new AxiosError(
          message,
          AxiosError.ERR_BAD_RESPONSE,
          config,
          null,
          response,
        );
      }
      throw error;
    }
  };
