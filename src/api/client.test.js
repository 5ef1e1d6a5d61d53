import {onlineManager} from '@tanstack/react-query';
import {createTestUser} from '../../dev/testing/accounts';
import {
  createHttpError,
  createProxyError,
  createTimeoutError,
  failWith,
  HTML_PAGE,
} from '../../dev/testing/fakeServer';
import {startTestRuntime} from '../../dev/testing/testRuntime';

const mary = createTestUser();
let app;

const requestWithFailure = async error => {
  app.server.on('GET /feed', failWith(error));
  const apiError = await app.apiClient.get('/feed').catch(reason => reason);
  await jest.advanceTimersByTimeAsync(0);
  return apiError;
};

beforeEach(() => jest.useFakeTimers());

afterEach(() => app.stop());

describe('for a member', () => {
  beforeEach(async () => {
    app = await startTestRuntime({user: mary});
  });

  test('a request carries the session token', async () => {
    await app.apiClient.get('/feed');

    const [{headers}] = app.server.getRequests('GET /feed');
    expect(headers.Authorization).toBe(`Bearer token-${mary.id}`);
  });

  test('simultaneous 401 responses end the session once', async () => {
    const error = createHttpError(401, 'unauthenticated');

    await Promise.all([requestWithFailure(error), requestWithFailure(error)]);

    expect(app.sessionEndReasons).toEqual(['expired']);
  });

  test('a proxy’s 401 does not end the session', async () => {
    await requestWithFailure(createProxyError(401));

    expect(app.sessionEndReasons).toEqual([]);
  });
});

describe('for a visitor', () => {
  beforeEach(async () => {
    app = await startTestRuntime();
  });

  test('an error response is normalized', async () => {
    const details = {
      fieldErrors: [{field: 'email', code: 'invalid'}],
      retryAfterSeconds: 30,
    };

    const error = await requestWithFailure(
      createHttpError(429, 'rate_limited', details),
    );

    expect({...error}).toMatchObject({
      status: 429,
      code: 'rate_limited',
      ...details,
    });
  });

  test('a 401 ends no session', async () => {
    await requestWithFailure(createHttpError(401, 'invalid_code'));

    expect(app.sessionEndReasons).toEqual([]);
  });

  test('without a network, a request fails before it is sent', async () => {
    app.controls.setOnline(false);

    await expect(app.apiClient.get('/feed')).rejects.toHaveProperty(
      'code',
      'offline',
    );
    expect(app.server.getRequests('GET /feed')).toEqual([]);
  });

  test('a timeout marks the app offline until the server answers', async () => {
    app.server.on('GET /healthz', failWith(createTimeoutError()));
    await requestWithFailure(createTimeoutError());
    await jest.advanceTimersByTimeAsync(120_000);
    expect(onlineManager.isOnline()).toBe(false);

    app.server.on('GET /healthz', {});
    await jest.advanceTimersByTimeAsync(30_000);

    expect(onlineManager.isOnline()).toBe(true);
  });

  test('a captive portal’s page is a network error', async () => {
    app.server.on('GET /feed', HTML_PAGE);

    await expect(app.apiClient.get('/feed')).rejects.toMatchObject({
      isNetworkError: true,
    });
  });

  test('the app stays offline while a captive portal answers the probe', async () => {
    app.server.on('GET /healthz', HTML_PAGE);
    await requestWithFailure(createTimeoutError());

    await jest.advanceTimersByTimeAsync(120_000);

    expect(onlineManager.isOnline()).toBe(false);
  });

  test('a server error leaves the app online', async () => {
    await requestWithFailure(createHttpError(503, 'timeout'));

    expect(onlineManager.isOnline()).toBe(true);
  });
});
