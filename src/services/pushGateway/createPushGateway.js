import {Subject} from 'rxjs';
import openLiveConnection from './openLiveConnection';
import {
  createEventStreamTransport,
  createWebSocketTransport,
} from './transports';

/**
 * `connected` follows every new connection, `refresh` names resources that
 * changed, and `rejected` means that the token must be registered again.
 *
 * @typedef {{type: 'connected' | 'rejected'} | {type: 'refresh', resources: string[]}} LiveEvent
 *
 * @typedef {import('../../api/schema').components['schemas']['Push']} Push
 *
 * @typedef {object} PushGateway
 * @property {(token: string, platform: string, topics: string[]) => void} register
 *   Starts delivery for a token that `PUT /devices` has stored. Idempotent.
 * @property {(token: string) => void} unregister Stops delivery.
 * @property {(handler: (push: Push) => void) => import('rxjs').Unsubscribable} onMessage
 * @property {(handler: (event: LiveEvent) => void) => import('rxjs').Unsubscribable} onLiveEvent
 */

/**
 * Creates the gateway that listens on the server's own WebSocket, with
 * server-sent events as the fallback. The server filters by topic, so
 * `register` needs only the token.
 *
 * @returns {PushGateway}
 */
const createPushGateway = ({WebSocket, EventSource}, serverUrl) => {
  const transports = [
    createWebSocketTransport(serverUrl, WebSocket),
    createEventStreamTransport(serverUrl, EventSource),
  ];
  const pushes = new Subject();
  const liveEvents = new Subject();
  let connection = null;

  const handleFrame = frame => {
    if (frame.type === 'push') {
      pushes.next(frame.push);
    } else if (frame.type !== 'heartbeat') {
      liveEvents.next(frame);
    }
  };

  const register = token => {
    if (connection?.token === token) {
      connection.skipRetryDelay();
      return;
    }
    connection?.close();
    connection = openLiveConnection({
      transports,
      token,
      onFrame: handleFrame,
      onRejected: () => liveEvents.next({type: 'rejected'}),
    });
  };

  const unregister = token => {
    if (connection?.token === token) {
      connection.close();
      connection = null;
    }
  };

  return {
    register,
    unregister,
    onMessage: handler => pushes.subscribe(handler),
    onLiveEvent: handler => liveEvents.subscribe(handler),
  };
};

export default createPushGateway;
