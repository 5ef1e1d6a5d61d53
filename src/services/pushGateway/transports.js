const WEBSOCKET_SUBPROTOCOL = 'riverpost.v1';

/**
 * Opens one connection and returns the function that closes it.
 *
 * @callback Transport
 * @param {object} options
 * @param {string} options.token The device token.
 * @param {(frame: {type: string}) => void} options.onFrame
 * @param {(httpStatus?: number) => void} options.onClose Not called after the
 *   returned function has run.
 * @returns {() => void}
 */

/** @returns {Transport} */
export const createWebSocketTransport =
  (serverUrl, WebSocket) =>
  ({token, onFrame, onClose}) => {
    // A subprotocol travels in a header, which keeps the token out of proxy logs.
    const socket = new WebSocket(
      `${serverUrl.replace(/^http/, 'ws')}/websocket`,
      [WEBSOCKET_SUBPROTOCOL, token],
    );
    socket.onmessage = event => onFrame(JSON.parse(event.data));
    socket.onclose = () => onClose();

    return () => {
      socket.onmessage = null;
      socket.onclose = null;
      // On Android, close() has no effect until the handshake has completed.
      if (socket.readyState === WebSocket.CONNECTING) {
        socket.onopen = () => socket.close();
      } else {
        socket.close();
      }
    };
  };

/** @returns {Transport} */
export const createEventStreamTransport =
  (serverUrl, EventSource) =>
  ({token, onFrame, onClose}) => {
    const source = new EventSource(`${serverUrl}/event-stream`, {
      headers: {'Device-Token': token},
      lineEndingCharacter: '\n',
      pollingInterval: 0,
      timeoutBeforeConnection: 0,
    });
    source.addEventListener('message', event =>
      onFrame(JSON.parse(event.data)),
    );
    source.addEventListener('error', event => onClose(event.xhrStatus));
    // react-native-sse does not report the end of a response, so the server announces it.
    source.addEventListener('end', () => onClose());

    return () => {
      source.removeAllEventListeners();
      source.close();
    };
  };
