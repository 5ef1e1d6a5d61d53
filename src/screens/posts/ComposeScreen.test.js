import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {createHttpError} from '../../../dev/testing/fakeServer';
import {
  confirmDialog,
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import {
  createPostServer,
  createTestAdminItem,
  ELDERS,
  pickDate,
  renderAsAdmin,
} from '../../../dev/testing/posts';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-08T12:00')}));
afterEach(() => jest.useRealTimers());

const startPost = async (route = '/admin/compose') => {
  const device = await renderAsAdmin(route);
  await fillField('Title', 'Elders’ lunch');
  return device;
};

const attachFailingFile = async ({server, controls}) => {
  server.on('POST /files', () => {
    throw createHttpError(503, 'storage_unavailable');
  });
  controls.selectFiles([{name: 'Agenda.pdf', content: '%PDF-1.7'}]);
  await pressButton('Attach a file');
  await screen.findByRole('button', {name: 'Retry'});
};

const listCreatedItems = server =>
  server.getRequests('POST /admin/items').map(request => request.body);

describe('a new post', () => {
  test('is published to the chosen group', async () => {
    const {server} = await startPost();
    await pressControl('tab', 'Groups');
    await pressControl('checkbox', 'Elders');

    await pressButton('Publish');

    expect(await screen.findByText('Post published')).toBeOnTheScreen();
    expect(listCreatedItems(server)).toMatchObject([
      {
        title: 'Elders’ lunch',
        status: 'published',
        audience: 'groups',
        groupIds: [ELDERS.id],
      },
    ]);
  });

  test('shows how many people the chosen audience has', async () => {
    await startPost();

    await pressControl('tab', 'Groups');
    await pressControl('checkbox', 'Elders');

    expect(await screen.findByText('Goes to 58 people')).toBeOnTheScreen();
  });

  test.each([
    ['a blank title', () => fillField('Title', '  '), 'Enter a title'],
    [
      'a title of 121 characters',
      () => fillField('Title', 'ᐊ'.repeat(121)),
      'Use 120 characters or fewer',
    ],
    [
      'no group',
      () => pressControl('tab', 'Groups'),
      'Choose at least one group',
    ],
    [
      'no event start',
      () => pressControl('radio', 'Event'),
      'Choose when the event starts',
    ],
  ])('is not sent with %s', async (name, makeInvalid, expectedMessage) => {
    const {server} = await startPost();
    await makeInvalid();

    await pressButton('Publish');

    expect(await screen.findAllByText(expectedMessage)).not.toHaveLength(0);
    expect(listCreatedItems(server)).toEqual([]);
  });

  test('is saved as a draft without an event start', async () => {
    await startPost();
    await pressControl('radio', 'Event');

    await pressButton('Save draft');

    expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
  });

  test('needs no event start after its category changes back to news', async () => {
    await startPost();
    await pressControl('radio', 'Event');
    await pressButton('Publish');

    await pressControl('radio', 'News');
    await pressButton('Publish');

    expect(await screen.findByText('Post published')).toBeOnTheScreen();
  });

  test('is scheduled for the chosen time', async () => {
    const {server} = await startPost();
    await pressButton('Schedule');
    await pickDate('Publish on', '2027-01-11T09:00');

    await confirmDialog('Schedule post');

    expect(listCreatedItems(server)).toMatchObject([
      {
        status: 'scheduled',
        publishAt: new Date('2027-01-11T09:00').toISOString(),
      },
    ]);
  });

  test('is previewed with its Markdown rendered', async () => {
    await startPost();
    await fillField('Message', '**Rides are free**');

    await pressButton('Preview');

    expect(await screen.findByText('Rides are free')).toBeOnTheScreen();
  });

  test('gets a phone number as a link', async () => {
    await startPost();
    await pressButton('Add a link');
    await fillField('Website, email or phone number', '250-555-0100');

    await pressButton('Add link');

    expect(
      screen.getByDisplayValue('[250-555-0100](tel:2505550100)'),
    ).toBeOnTheScreen();
  });

  test('keeps a link’s address when its sheet is closed', async () => {
    await startPost();
    await pressButton('Add a link');
    await fillField('Website, email or phone number', 'example.org/jobs');
    await confirmDialog('Close');

    await pressButton('Add a link');

    expect(
      await screen.findByDisplayValue('example.org/jobs'),
    ).toBeOnTheScreen();
  });

  test('asks before leaving with a file that has not uploaded', async () => {
    await attachFailingFile(await startPost());

    await pressButton('Back');

    expect(
      await screen.findByText(/Files that haven’t uploaded/),
    ).toBeOnTheScreen();
  });

  test('is not sent without an attachment that failed to upload', async () => {
    const {server, controls} = await startPost();
    await attachFailingFile({server, controls});

    await pressButton('Publish');

    expect(await screen.findByText(/A file didn’t upload/)).toBeOnTheScreen();
    expect(listCreatedItems(server)).toEqual([]);
  });
});

describe('while the keyboard is visible', () => {
  const emitKeyboardEvent = name =>
    act(async () =>
      DeviceEventEmitter.emit(name, {endCoordinates: {screenY: 500}}),
    );

  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  test('Done replaces the buttons that save', async () => {
    await startPost();

    await emitKeyboardEvent('keyboardDidShow');

    expect(screen.getByRole('button', {name: 'Done'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Publish'})).toBeNull();
  });
});

describe('an emergency', () => {
  test('turns Notify on', async () => {
    await startPost();
    await pressControl('switch', /Notify/);
    expect(screen.getByRole('switch', {name: /Notify/})).not.toBeChecked();

    await pressControl('switch', /Emergency/);

    expect(screen.getByRole('switch', {name: /Notify/})).toBeChecked();
  });

  test('waits for a confirmation that names the audience and its size', async () => {
    const {server} = await startPost('/admin/compose?isEmergency=true');

    await pressButton('Send alert');

    expect(
      await screen.findByText(/all members \(412 people\)/),
    ).toBeOnTheScreen();
    expect(listCreatedItems(server)).toEqual([]);
  });

  test('is sent with its check-in request once confirmed', async () => {
    const {server} = await startPost('/admin/compose?isEmergency=true');
    await pressControl('switch', /Ask people to check in/);
    await pressButton('Send alert');

    await confirmDialog('Send now');

    expect(listCreatedItems(server)).toMatchObject([
      {
        status: 'published',
        isEmergency: true,
        notify: true,
        checkInRequested: true,
      },
    ]);
  });
});

describe('an edit of a published post', () => {
  const startEdit = async () => {
    const item = createTestAdminItem();
    const {server} = await renderAsAdmin(
      `/admin/compose?itemId=${item.id}`,
      createPostServer([item]),
    );
    await fillField('Title', 'Corrected hours');
    return server;
  };

  test('does not notify by default', async () => {
    const server = await startEdit();

    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    expect(server.getRequests('PUT /admin/items/:id')).toMatchObject([
      {body: {title: 'Corrected hours', notifyAgain: false}},
    ]);
  });

  test('notifies on request', async () => {
    const server = await startEdit();
    await pressControl('switch', /Notify again/);

    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    expect(server.getRequests('PUT /admin/items/:id')).toMatchObject([
      {body: {notifyAgain: true}},
    ]);
  });
});
