import {getBackoffDelayMs} from '../../utils/backoff';

const HTTP_UNAUTHORIZED = 401;
export const MAX_RETRY_DELAY_MS = 60_000;
export const CONNECT_TIMEOUT_MS = 15_000;
/** Longer than two of the server's 25-second heartbeat intervals. */
export const HEARTBEAT_TIMEOUT_MS = 60_000;

/** Full jitter spreads the reconnects of all phones after a server restart. */
const getRetryDelayMs = failureCount =>
  Math.random() * getBackoffDelayMs(failureCount, MAX_RETRY_DELAY_MS);

/**
 * Keeps one connection open for `token` until `close` is called or the server
 * rejects the token. Each attempt tries `transports` in order.
 *
 * @param {object} options
 * @param {import('./transports').Transport[]} options.transports
 * @param {string} options.token
 * @param {(frame: {type: string}) => void} options.onFrame
 * @param {() => void} options.onRejected
 */
const openLiveConnection = ({transports, token, onFrame, onRejected}) => {
  let closeTransport = null;
  let timerId = null;
  let failureCount = 0;

  const restartTimer = (callback, delayMs) => {
    clearTimeout(timerId);
    timerId = setTimeout(callback, delayMs);
  };

  const close = () => {
    clearTimeout(timerId);
    closeTransport?.();
    closeTransport = null;
  };

  const connect = transportIndex => {
    let hasReceivedFrame = false;

    const handleClose = httpStatus => {
      close();
      if (httpStatus === HTTP_UNAUTHORIZED) {
        onRejected();
      } else if (!hasReceivedFrame && transportIndex + 1 < transports.length) {
        connect(transportIndex + 1);
      } else {
        failureCount += 1;
        restartTimer(() => connect(0), getRetryDelayMs(failureCount));
      }
    };

    const handleFrame = frame => {
      hasReceivedFrame = true;
      failureCount = 0;
      restartTimer(handleClose, HEARTBEAT_TIMEOUT_MS);
      onFrame(frame);
    };

    restartTimer(handleClose, CONNECT_TIMEOUT_MS);
    closeTransport = transports[transportIndex]({
      token,
      onFrame: handleFrame,
      onClose: handleClose,
    });
  };

  const skipRetryDelay = () => {
    if (closeTransport === null) {
      connect(0);
    }
  };

  connect(0);
  return {token, close, skipRetryDelay};
};

export default openLiveConnection;
