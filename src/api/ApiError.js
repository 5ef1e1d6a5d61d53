import {AxiosError} from 'axios';

const NETWORK_ERROR_CODES = ['offline', 'timeout'];
const RETRYABLE_CLIENT_ERROR_STATUSES = [408, 429];

const CODES_BY_AXIOS_CODE = {
  [AxiosError.ERR_CANCELED]: 'cancelled',
  [AxiosError.ECONNABORTED]: 'timeout',
  [AxiosError.ETIMEDOUT]: 'timeout',
};

/** A failed request. `status` is null when the server did not answer. */
export class ApiError extends Error {
  constructor({
    code,
    message,
    status = null,
    fieldErrors = [],
    retryAfterSeconds = null,
  }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
    this.retryAfterSeconds = retryAfterSeconds;
    this.isNetworkError = status === null && NETWORK_ERROR_CODES.includes(code);
    this.isRetryable =
      this.isNetworkError ||
      RETRYABLE_CLIENT_ERROR_STATUSES.includes(status) ||
      status >= 500;
  }
}

/** Returns the error for a response that a captive portal or a proxy sent. */
export const createInterceptionError = ({status}) =>
  new ApiError({
    code: 'offline',
    message: `response with status ${status} did not come from the server`,
  });

// These mean the same from a proxy as from the server. A proxy's 401 or 404
// says nothing about the session or the record.
const isMeaningfulFromProxy = status =>
  status === 413 || status === 429 || status >= 500;

/** Converts an axios error. Every error response of the server has a `code`. */
export const convertAxiosError = ({code, message, response}) => {
  if (!response?.status) {
    return new ApiError({
      code: CODES_BY_AXIOS_CODE[code] ?? 'offline',
      message,
    });
  }
  const {status, data, headers} = response;
  if (!data?.code && !isMeaningfulFromProxy(status)) {
    return createInterceptionError(response);
  }
  return new ApiError({
    status,
    code: data?.code ?? 'http_error',
    message: data?.message ?? message,
    fieldErrors: data?.fieldErrors ?? [],
    retryAfterSeconds: Number(headers['retry-after']) || null,
  });
};
