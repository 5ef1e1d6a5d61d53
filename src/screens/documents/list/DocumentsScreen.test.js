import {screen} from '@testing-library/react-native';
import {
  authorizeDocument,
  renderRequests,
  REQUEST_LINK,
  restartOffline,
} from '../../../../dev/testing/documents';
import {createHttpError, failWith} from '../../../../dev/testing/fakeServer';
import {setOnline} from '../../../../dev/testing/forms';
import {renderApp} from '../../../../dev/testing/render';

const SERVER_FAILURE = createHttpError(500, 'internal_error');

beforeEach(() => jest.useFakeTimers());

test('a visitor starts on the downloads', async () => {
  await renderApp({route: '/documents'});

  expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
});

test('a request with a queued response is listed as waiting', async () => {
  const device = await renderRequests({route: REQUEST_LINK});
  await setOnline(device.controls, false);
  await authorizeDocument();

  await restartOffline(device, '/documents');

  expect(await screen.findByText('Will send when online')).toBeOnTheScreen();
  expect(screen.queryByText('To answer')).toBeNull();
});

test('a sent response is listed even if the lists cannot be refetched', async () => {
  const device = await renderRequests({route: REQUEST_LINK});
  device.server.on('GET /document-requests', failWith(SERVER_FAILURE));
  await authorizeDocument();

  await restartOffline(device, '/documents');

  expect(await screen.findByText('Authorized')).toBeOnTheScreen();
  expect(screen.queryByText('Pending')).toBeNull();
});

test('a failure to load the open requests is not shown as an empty list', async () => {
  const listOnlyClosedRequests = ({query}) => {
    if (String(query.isOpen) === 'true') {
      throw SERVER_FAILURE;
    }
    return {items: [], nextCursor: null};
  };

  await renderRequests({
    route: '/documents',
    handlers: {'GET /document-requests': listOnlyClosedRequests},
  });

  expect(await screen.findByText('We couldn’t load this')).toBeOnTheScreen();
});
