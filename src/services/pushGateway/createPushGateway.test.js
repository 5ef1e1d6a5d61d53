import createPushGateway from './createPushGateway';
import {
  CONNECT_TIMEOUT_MS,
  HEARTBEAT_TIMEOUT_MS,
  MAX_RETRY_DELAY_MS,
} from './openLiveConnection';

const TOKEN = 'DEVICETOKEN';

/** Returns a registered gateway over sockets that the test drives as the server. */
const createFixture = () => {
  const connections = [];
  const addConnection = fields => {
    const connection = {openedAt: Date.now(), isClosed: false, ...fields};
    connections.push(connection);
    return () => {
      connection.isClosed = true;
    };
  };

  class WebSocket {
    static CONNECTING = 0;
    readyState = WebSocket.CONNECTING;

    constructor(url, protocols) {
      this.close = addConnection({
        url,
        protocols,
        sendFrame: frame => {
          this.readyState = 1;
          this.onopen?.();
          this.onmessage?.({data: JSON.stringify(frame)});
        },
        fail: () => this.onclose?.(),
      });
    }
  }

  class EventSource {
    listeners = new Map();
    addEventListener = (type, listener) => this.listeners.set(type, listener);
    removeAllEventListeners = () => this.listeners.clear();

    constructor(url, {headers}) {
      const emit = (type, event) => this.listeners.get(type)?.(event);
      this.close = addConnection({
        url,
        headers,
        sendFrame: frame => emit('message', {data: JSON.stringify(frame)}),
        fail: xhrStatus => emit('error', {xhrStatus}),
        end: () => emit('end'),
      });
    }
  }

  const gateway = createPushGateway(
    {WebSocket, EventSource},
    'https://riverpost.test',
  );
  const pushes = [];
  const liveEvents = [];
  gateway.onMessage(push => pushes.push(push));
  gateway.onLiveEvent(event => liveEvents.push(event));
  gateway.register(TOKEN, 'ios', []);
  return {gateway, connections, pushes, liveEvents};
};

const failBothTransports = connections => {
  connections.at(-1).fail();
  connections.at(-1).fail();
};

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('sends the token as a subprotocol, not in the URL', () => {
  const {connections} = createFixture();

  expect(connections).toMatchObject([
    {url: 'wss://riverpost.test/websocket', protocols: ['riverpost.v1', TOKEN]},
  ]);
});

test('passes a push to onMessage', () => {
  const {connections, pushes} = createFixture();
  const push = {title: 'Support replied', body: 'Tap', route: '/tickets/1'};

  connections[0].sendFrame({type: 'push', push});

  expect(pushes).toEqual([push]);
});

test('passes a refresh, but no heartbeat, to onLiveEvent', () => {
  const {connections, liveEvents} = createFixture();

  connections[0].sendFrame({type: 'heartbeat'});
  connections[0].sendFrame({type: 'refresh', resources: ['feed']});

  expect(liveEvents).toEqual([{type: 'refresh', resources: ['feed']}]);
});

test('falls back to the event stream when the WebSocket is refused', () => {
  const {connections} = createFixture();

  connections[0].fail();

  expect(connections[1]).toMatchObject({
    url: 'https://riverpost.test/event-stream',
    headers: {'Device-Token': TOKEN},
  });
});

test('falls back to the event stream when the handshake times out', () => {
  const {connections} = createFixture();

  jest.advanceTimersByTime(CONNECT_TIMEOUT_MS);

  expect(connections[1].url).toMatch(/event-stream$/);
});

test('tries the WebSocket again after the event stream ends', () => {
  const {connections} = createFixture();
  connections[0].fail();
  connections[1].sendFrame({type: 'connected'});

  connections[1].end();
  jest.advanceTimersToNextTimer();

  expect(connections[2].url).toMatch(/websocket$/);
});

test('replaces a connection that misses its heartbeats', () => {
  const {connections} = createFixture();
  connections[0].sendFrame({type: 'connected'});

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS);
  jest.advanceTimersToNextTimer();

  expect(connections[0].isClosed).toBe(true);
  expect(connections[1].url).toMatch(/websocket$/);
});

test('keeps a connection that receives heartbeats', () => {
  const {connections} = createFixture();

  for (const type of ['connected', 'heartbeat', 'heartbeat']) {
    connections[0].sendFrame({type});
    jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
  }

  expect(connections).toMatchObject([{isClosed: false}]);
});

test('waits a random part of a delay that doubles up to the maximum', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.8);
  const {connections} = createFixture();

  const delaysMs = Array.from({length: 7}, () => {
    const failedAt = Date.now();
    failBothTransports(connections);
    jest.advanceTimersToNextTimer();
    return connections.at(-1).openedAt - failedAt;
  });

  expect(delaysMs).toEqual([1280, 2560, 5120, 10240, 20480, 38400, 38400]);
});

test('registering again skips the retry delay', () => {
  const {gateway, connections} = createFixture();
  failBothTransports(connections);

  gateway.register(TOKEN, 'ios', []);

  expect(connections).toHaveLength(3);
});

test('registering again keeps an open connection', () => {
  const {gateway, connections} = createFixture();

  gateway.register(TOKEN, 'ios', ['news']);

  expect(connections).toMatchObject([{isClosed: false}]);
});

test('reports a rejected token instead of retrying it', () => {
  const {connections, liveEvents} = createFixture();

  connections[0].fail();
  connections[1].fail(401);
  jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);

  expect(liveEvents).toEqual([{type: 'rejected'}]);
  expect(connections).toHaveLength(2);
});

test('closes a socket whose handshake completes after unregister', () => {
  const {gateway, connections, pushes} = createFixture();

  gateway.unregister(TOKEN);
  connections[0].sendFrame({type: 'push', push: {title: 'Support replied'}});

  expect(connections[0].isClosed).toBe(true);
  expect(pushes).toEqual([]);
});
