import axios from 'axios';
import {ApiError, convertAxiosError, createInterceptionError} from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

// axios leaves a body that is not JSON as a string.
const isJsonMissing = ({status, data, config}) =>
  status !== 204 && typeof data === 'string' && config.responseType !== 'text';

// The Date of a cacheable response can be that of an earlier request.
const getServerTime = ({headers}) =>
  headers['cache-control'] === 'no-store' ? Date.parse(headers.date) : null;

/**
 * Creates an axios instance whose failed requests reject with `ApiError`.
 *
 * @param {object} options
 * @param {object} options.services Supplies `config.serverUrl` and,
 *   optionally, an axios adapter as `httpAdapter`.
 * @param {() => ?string} [options.getToken] Returns the session token.
 * @param {object} [options.reachability] Is told whether the server answered.
 * @param {() => void} [options.onUnauthorized] Called when the server rejects
 *   the token.
 * @param {(offsetMs: number) => void} [options.onClockOffset] Called with the
 *   server's time minus the phone's.
 * @param {object} [options.headers] Sent with every request.
 */
export const createApiClient = ({
  services,
  getToken,
  reachability,
  onUnauthorized,
  onClockOffset,
  headers,
}) => {
  const client = axios.create({
    baseURL: services.config.serverUrl,
    adapter: services.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers,
  });

  const prepareRequest = request => {
    if (reachability?.hasNetwork() === false) {
      throw new ApiError({
        code: 'offline',
        message: `request to ${request.url} not sent: device has no network`,
      });
    }
    const token = getToken?.();
    if (token) {
      request.headers.set('Authorization', `Bearer ${token}`);
    }
    return request;
  };

  const handleResponse = response => {
    if (isJsonMissing(response)) {
      reachability?.recordNetworkError();
      throw createInterceptionError(response);
    }
    reachability?.recordResponse();
    const serverTime = getServerTime(response);
    if (serverTime) {
      onClockOffset?.(serverTime - Date.now());
    }
    return response;
  };

  const handleError = error => {
    if (!axios.isAxiosError(error)) {
      throw error;
    }
    const apiError = convertAxiosError(error);
    if (apiError.status) {
      reachability?.recordResponse();
    } else if (apiError.isNetworkError) {
      reachability?.recordNetworkError();
    }
    // A 401 without a token is a wrong sign-in code, not an expired session.
    if (apiError.status === 401 && error.config.headers.has('Authorization')) {
      onUnauthorized?.();
    }
    throw apiError;
  };

  client.interceptors.request.use(prepareRequest);
  client.interceptors.response.use(handleResponse, handleError);
  return client;
};
