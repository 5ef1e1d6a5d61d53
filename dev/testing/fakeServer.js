import uuid from 'react-native-uuid';
import {TEST_COMMUNITY} from './accounts';
import {
  createFakeHttpAdapter,
  createHttpError,
  createTimeoutError,
} from './fakeHttpAdapter';

export {
  createHttpError,
  createNetworkError,
  createProxyError,
  createTimeoutError,
  HTML_PAGE,
} from './fakeHttpAdapter';

export const TEST_SIGN_IN_CODE = '004217';

/** Returns the path parameters if `request` matches "PUT /items/:id", else null. */
const matchRoute = (route, {method, path}) => {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && {...match.groups};
};

/**
 * Creates an in-memory server that answers what the app requests at start-up
 * and sign-in. Each value of `handlers` is a response body, or a function from
 * `{params, query, body, headers}` to one. Other routes give 404.
 */
export const createFakeServer = (handlers = {}) => {
  const requests = [];
  const sessions = [];
  let routes = [];
  let clockOffsetMs = 0;

  const getResponseHeaders = () => ({
    'cache-control': 'no-store',
    date: new Date(Date.now() + clockOffsetMs).toUTCString(),
  });

  const getSessionUser = ({headers}) => {
    const session = sessions.find(
      ({token}) => headers.Authorization === `Bearer ${token}`,
    );
    if (!session) {
      throw createHttpError(401, 'unauthenticated');
    }
    return session.user;
  };

  const verifyCode = ({body}) => {
    const session = sessions.find(({user}) => user.email === body.email);
    if (!session || body.code !== TEST_SIGN_IN_CODE) {
      throw createHttpError(401, 'invalid_code');
    }
    return session;
  };

  const addRoutes = newHandlers => {
    routes = [...Object.entries(newHandlers), ...routes];
  };

  const handleRequest = request => {
    requests.push(request);
    for (const [route, handler] of routes) {
      const params = matchRoute(route, request);
      if (params) {
        return typeof handler === 'function'
          ? handler({...request, params})
          : handler;
      }
    }
    throw createHttpError(404, 'not_found');
  };

  addRoutes({
    'GET /healthz': undefined,
    'GET /community': TEST_COMMUNITY,
    'POST /auth/code': undefined,
    'POST /auth/verify': verifyCode,
    'DELETE /auth/session': undefined,
    'PUT /devices': ({body}) => ({token: uuid.v4(), ...body}),
    'POST /devices/unregister': undefined,
    'GET /devices/pushes': {items: []},
    'GET /notifications': {items: [], nextCursor: null, unreadCount: 0},
    'GET /feed': {pinnedItems: [], items: [], nextCursor: null},
    'GET /forms': {items: [], nextCursor: null},
    'GET /document-requests': {items: [], nextCursor: null},
    'GET /submissions': {items: [], nextCursor: null},
    'GET /me': getSessionUser,
    'PATCH /me': request =>
      Object.assign(getSessionUser(request), request.body),
  });
  addRoutes(handlers);

  return {
    httpAdapter: createFakeHttpAdapter(handleRequest, getResponseHeaders),

    /** `offsetMs` is the server's time minus the phone's. */
    setClockOffset: offsetMs => {
      clockOffsetMs = offsetMs;
    },

    /** Adds a handler, which takes precedence over the earlier ones. */
    on: (route, handler) => addRoutes({[route]: handler}),

    /** Lets `user` sign in with TEST_SIGN_IN_CODE, and returns their token. */
    addUser: user => {
      const token = `token-${user.id}`;
      sessions.unshift({token, user: {...user}});
      return token;
    },

    getRequests: route =>
      requests
        .map(request => ({...request, params: matchRoute(route, request)}))
        .filter(({params}) => params),
  };
};

/** Returns a handler that throws `error`. */
export const failWith = error => () => {
  throw error;
};

/** A handler whose response never arrives. */
export const withholdResponse = () => new Promise(() => {});

/** A handler that fails when the request's timeout has elapsed. Needs fake timers. */
export const exceedTimeout = ({timeoutMs}) =>
  new Promise((resolve, reject) =>
    setTimeout(() => reject(createTimeoutError()), timeoutMs),
  );
