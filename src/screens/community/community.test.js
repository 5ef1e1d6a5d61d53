import {screen} from '@testing-library/react-native';
import {TEST_COMMUNITY} from '../../../dev/testing/accounts';
import {
  createFakeServer,
  createHttpError,
} from '../../../dev/testing/fakeServer';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import {renderAsAdmin} from '../../../dev/testing/posts';
import {createTestUser, renderScreen} from '../../../dev/testing/render';
import CommunitySetup from './CommunitySetup';
import {getDeviceTimeZone} from './timeZones';

const UPDATE_ROUTE = 'PATCH /admin/community';

const createServer = () =>
  createFakeServer({[UPDATE_ROUTE]: ({body}) => ({...body, isSetUp: true})});

const renderSetup = () =>
  renderScreen(<CommunitySetup />, {
    server: createServer(),
    user: createTestUser({role: 'admin'}),
  });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('set-up preselects approval and the time zone of the phone', async () => {
  const {server} = await renderSetup();
  await fillField('Community name', 'Cedar River');

  await pressButton('Finish set-up');

  await screen.findByText('Your community is set up');
  expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([
    {
      body: {
        name: 'Cedar River',
        membershipPolicy: 'approval',
        timeZone: getDeviceTimeZone(),
      },
    },
  ]);
});

test('set-up requires a name', async () => {
  await renderSetup();

  await pressButton('Finish set-up');

  expect(
    await screen.findByText('Enter your community’s name'),
  ).toBeOnTheScreen();
});

test('Compose opens after set-up on a new installation', async () => {
  const server = createServer();
  server.on('GET /community', {...TEST_COMMUNITY, isSetUp: false});
  await renderAsAdmin('/admin/compose', server);

  await fillField('Community name', 'Cedar River');
  await pressButton('Finish set-up');

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});

test('settings save a new time zone and keep the name', async () => {
  const {server} = await renderAsAdmin('/admin/community', createServer());
  await pressButton(/^Time zone/);
  await pressControl('radio', 'Saskatchewan (Regina)');

  await pressButton('Save changes');

  await screen.findByText('Settings saved');
  expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([
    {body: {name: TEST_COMMUNITY.name, timeZone: 'America/Regina'}},
  ]);
});

test('a failed save keeps what was entered', async () => {
  const {server} = await renderAsAdmin('/admin/community', createServer());
  server.on(UPDATE_ROUTE, () => {
    throw createHttpError(500, 'internal_error');
  });
  await fillField('Office phone (optional)', '250-555-0199');

  await pressButton('Save changes');

  await screen.findByText(/having trouble/);
  expect(screen.getByLabelText('Office phone (optional)')).toHaveDisplayValue(
    '250-555-0199',
  );
});
