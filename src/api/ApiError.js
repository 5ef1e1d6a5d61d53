import {AxiosError} from 'axios';

const NETWORK_ERROR_CODES = ['offline', 'timeout'];

const CODES_BY_AXIOS_CODE = {
  [AxiosError.ERR_CANCELED]: 'cancelled',
  [AxiosError.ECONNABORTED]: 'timeout',
  [AxiosError.ETIMEDOUT]: 'timeout',
};

/** A failed request. `status` is null when no response arrived. */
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
    this.isRetryable = this.isNetworkError || status === 429 || status >= 500;
  }
}

/** Converts an axios error. A proxy's response may have no JSON body. */
export const convertAxiosError = ({code, message, response}) => {
  if (!response?.status) {
    return new ApiError({
      code: CODES_BY_AXIOS_CODE[code] ?? 'offline',
      message,
    });
  }
  const {status, data, headers} = response;
  return new ApiError({
    status,
    code: data?.code ?? 'http_error',
    message: data?.message ?? message,
    fieldErrors: data?.fieldErrors ?? [],
    retryAfterSeconds: Number(headers['retry-after']) || null,
  });
};
