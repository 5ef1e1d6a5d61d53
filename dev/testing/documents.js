import {screen} from '@testing-library/react-native';
import {createFakeServer} from './fakeServer';
import {createDownloadDevice, createTestFile} from './files';
import {advanceSeconds, confirmDialog, pressButton} from './interactions';
import {createTestUser, renderApp} from './render';
import {drawSignature} from './signature';

export const RESPONSE_ROUTE = 'POST /document-requests/:id/response';
export const REQUEST_LINK = '/document-requests/request-1';

export const createTestRequest = overrides => ({
  id: 'request-1',
  documentId: 'document-1',
  title: 'Travel consent',
  attachment: createTestFile(),
  state: 'pending',
  isOpen: true,
  isOverdue: false,
  isCorrectedVersion: false,
  createdAt: new Date().toISOString(),
  ...overrides,
});

const createRequestHandlers = requests => {
  const findRequest = ({params}) => requests.find(({id}) => id === params.id);
  return {
    'GET /document-requests': ({query}) => ({
      items: requests.filter(({isOpen, documentId}) =>
        query.documentId
          ? documentId === query.documentId
          : String(isOpen) === String(query.isOpen),
      ),
      nextCursor: null,
    }),
    'GET /document-requests/:id': findRequest,
    [RESPONSE_ROUTE]: request =>
      Object.assign(findRequest(request), request.body, {
        isOpen: false,
        respondedAt: new Date().toISOString(),
      }),
    'POST /files': () => createTestFile(),
  };
};

/**
 * Starts the app on `route` for a member who has `requests`. The result also has
 * `acceptResponse`, the default handler of RESPONSE_ROUTE.
 */
export const renderRequests = async ({
  requests = [createTestRequest()],
  route,
  handlers,
} = {}) => {
  const device = createDownloadDevice();
  const requestHandlers = createRequestHandlers(requests);
  const {services, server} = await renderApp({
    route,
    services: device.services,
    user: createTestUser(),
    server: createFakeServer({...requestHandlers, ...handlers}),
  });
  await advanceSeconds(1);
  const acceptResponse = requestHandlers[RESPONSE_ROUTE];
  return {...device, services, server, acceptResponse};
};

/** Waits until the cache is stored, and starts the app again in airplane mode. */
export const restartOffline = async ({services, server, controls}, route) => {
  await advanceSeconds(2);
  await screen.unmountAsync();
  controls.setOnline(false);
  await renderApp({services, server, route});
};

/** Uses the large-text menu, because the Jest preset's font scale is 2. */
export const chooseResponse = async label => {
  await pressButton('Give your answer');
  await confirmDialog(label);
};

export const authorizeDocument = async () => {
  await chooseResponse('Authorize');
  await drawSignature();
  await confirmDialog('Accept');
};
