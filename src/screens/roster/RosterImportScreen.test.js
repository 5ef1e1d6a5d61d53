import {fireEventAsync, screen} from '@testing-library/react-native';
import {
  createFakeServer,
  createHttpError,
  failWith,
} from '../../../dev/testing/fakeServer';
import {pressButton} from '../../../dev/testing/interactions';
import {createTestUser, renderApp} from '../../../dev/testing/render';
import {MAX_FILE_SIZE_BYTES} from '../../api/files';

const IMPORT_ROUTE = 'POST /admin/users/import';
const CHANGE = {
  rowNumber: 2,
  email: 'ann@example.org',
  newName: 'Ann Paul',
  addedGroups: ['Elders'],
  isNewlyApproved: false,
};

const createReport = overrides => ({
  createdCount: 1,
  updatedCount: 0,
  unchangedCount: 0,
  skippedCount: 0,
  created: [CHANGE],
  updated: [],
  skipped: [],
  newGroups: [],
  ignoredColumns: [],
  ignoredSheets: [],
  ...overrides,
});

const chooseRoster = async (handler, content = 'email\nann@example.org') => {
  const server = createFakeServer({[IMPORT_ROUTE]: handler});
  const {controls} = await renderApp({
    server,
    user: createTestUser({role: 'admin'}),
    route: '/admin/roster-import',
  });
  controls.selectFiles([{name: 'Members.csv', content}]);
  await pressButton('Choose a spreadsheet');
  return server;
};

const listDryRunValues = server =>
  server.getRequests(IMPORT_ROUTE).map(({query}) => query.dryRun);

beforeEach(() => jest.useFakeTimers());

test('a file is imported only after its preview is confirmed', async () => {
  const server = await chooseRoster(createReport());

  await pressButton('Import 1 person');

  expect(await screen.findByText('1 person imported')).toBeOnTheScreen();
  expect(listDryRunValues(server)).toEqual([true, false]);
});

test('the preview opens on the skipped rows, with numbers and reasons', async () => {
  const skipped = [
    {
      rowNumber: 7,
      reason: 'shared_email',
      value: 'home@example.org',
      otherRowNumber: 9,
    },
  ];

  await chooseRoster(createReport({skippedCount: 1, skipped}));

  expect(await screen.findByText('Row 7')).toBeOnTheScreen();
  expect(
    screen.getByText(/home@example.org is also on row 9/),
  ).toBeOnTheScreen();
});

test('the preview names the groups that would be created', async () => {
  await chooseRoster(
    createReport({newGroups: [{name: 'Elders', memberCount: 58}]}),
  );

  expect(await screen.findByText('Elders (58)')).toBeOnTheScreen();
});

test('a truncated list states its total', async () => {
  await chooseRoster(
    createReport({createdCount: 1500, updatedCount: 1, updated: [CHANGE]}),
  );

  await fireEventAsync.press(await screen.findByRole('tab', {name: 'New'}));

  expect(screen.getByText('Showing the first 1 of 1,500.')).toBeOnTheScreen();
});

test('a file without changes cannot be imported', async () => {
  await chooseRoster(
    createReport({createdCount: 0, created: [], unchangedCount: 1}),
  );

  expect(await screen.findByText('Nothing to import')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Import/})).toBeNull();
});

test('an unclosed quote is reported with its row', async () => {
  const fieldErrors = [{field: 'rows.12', code: 'invalid'}];

  await chooseRoster(
    failWith(createHttpError(400, 'roster_invalid_quote', {fieldErrors})),
  );

  expect(await screen.findByText('Check row 12')).toBeOnTheScreen();
});

test('a failed preview can be retried with the same file', async () => {
  const server = await chooseRoster(
    failWith(createHttpError(500, 'internal_error')),
  );
  await screen.findByText('The file wasn’t checked');
  server.on(IMPORT_ROUTE, createReport());

  await pressButton('Retry');

  expect(await screen.findByText('1 person to import')).toBeOnTheScreen();
});

test('a failed import keeps the preview', async () => {
  const server = await chooseRoster(createReport());
  await screen.findByText('1 person to import');
  server.on(IMPORT_ROUTE, failWith(createHttpError(500, 'internal_error')));

  await pressButton('Import 1 person');

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
  expect(screen.getByText('1 person to import')).toBeOnTheScreen();
});

test('a file over the size limit is not sent', async () => {
  const server = await chooseRoster(
    createReport(),
    new Uint8Array(MAX_FILE_SIZE_BYTES + 1),
  );

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(server.getRequests(IMPORT_ROUTE)).toEqual([]);
});
