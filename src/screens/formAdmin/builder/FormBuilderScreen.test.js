import {fireEventAsync, screen} from '@testing-library/react-native';
import {createTestUser} from '../../../../dev/testing/accounts';
import {
  createTestAdminForm,
  NIGHTS_FIELD,
  PLATE_FIELD,
  TRAVEL_FIELD,
} from '../../../../dev/testing/adminForms';
import {createHttpError} from '../../../../dev/testing/fakeHttpAdapter';
import {createFakeServer, failWith} from '../../../../dev/testing/fakeServer';
import {
  advanceSeconds,
  confirmDialog,
  pressButton,
} from '../../../../dev/testing/interactions';
import {renderApp} from '../../../../dev/testing/render';

const CREATE_ROUTE = 'POST /admin/forms';
const UPDATE_ROUTE = 'PUT /admin/forms/:id';

const openBuilder = (savedForm, parameterName = 'formId') =>
  renderApp({
    user: createTestUser({role: 'admin'}),
    route: `/admin/form-builder${savedForm ? `?${parameterName}=${savedForm.id}` : ''}`,
    server: createFakeServer({
      'GET /admin/forms/:id': savedForm ?? {},
      [CREATE_ROUTE]: createTestAdminForm(),
      [UPDATE_ROUTE]: createTestAdminForm(),
    }),
  });

const enterText = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

const selectRadio = async name =>
  fireEventAsync.press(await screen.findByRole('radio', {name}));

const addQuestion = async label => {
  await pressButton('Add question');
  await enterText('Question', label);
  await confirmDialog('Done');
};

const completeNewForm = async () => {
  await enterText('Title', 'Firewood');
  await addQuestion('Address');
  await selectRadio('All admins');
};

const saveAndGetBody = async (server, route = UPDATE_ROUTE) => {
  await pressButton('Save form');
  await screen.findByText('Form saved');
  return server.getRequests(route).at(-1).body;
};

beforeEach(() => jest.useFakeTimers());

test('a new form is not saved until its reviewers are chosen', async () => {
  const {server} = await openBuilder();
  await enterText('Title', 'Firewood');
  await addQuestion('Address');

  await pressButton('Save form');

  expect(
    screen.getByRole('alert', {name: 'Choose who reviews this form'}),
  ).toBeOnTheScreen();
  expect(server.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('a choice question is saved with its options', async () => {
  const {server} = await openBuilder(createTestAdminForm());
  await pressButton('Add question');
  await enterText('Question', 'Meals');
  await selectRadio('Choose several');
  await enterText('Option 1', 'Lunch');
  await pressButton('Add option');
  await enterText('Option 3', 'Dinner');
  await confirmDialog('Done');

  const {fields} = await saveAndGetBody(server);

  expect(fields[3]).toMatchObject({
    label: 'Meals',
    type: 'multichoice',
    options: ['Lunch', 'Dinner'],
  });
});

test('a question that was opened and left blank is not added', async () => {
  await openBuilder();
  await pressButton('Add question');

  await confirmDialog('Close');

  expect(screen.queryByText('1. Untitled question')).toBeNull();
});

test('the arrow buttons reorder questions', async () => {
  const {server} = await openBuilder(createTestAdminForm());

  await pressButton('Move up: Nights away');

  expect((await saveAndGetBody(server)).fields).toEqual([
    TRAVEL_FIELD,
    NIGHTS_FIELD,
    PLATE_FIELD,
  ]);
});

test('a question moved above the one that it depends on blocks saving', async () => {
  const {server} = await openBuilder(createTestAdminForm());
  await pressButton('Move up: License plate');

  await pressButton('Save form');

  expect(
    screen.getByRole('alert', {name: 'Question 1 isn’t finished'}),
  ).toBeOnTheScreen();
  expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
});

test('a condition follows a renamed option', async () => {
  const {server} = await openBuilder(createTestAdminForm());
  await pressButton(/1\. How will you travel/);
  await enterText('Option 2', 'Bus');
  await advanceSeconds(1);
  await enterText('Option 2', 'Business vehicle');
  await confirmDialog('Done');

  const {fields} = await saveAndGetBody(server);

  expect(fields[1].showIf).toEqual({key: 'travel', value: 'Business vehicle'});
});

test('removing a question removes the conditions on it', async () => {
  const {server} = await openBuilder(createTestAdminForm());
  await pressButton(/1\. How will you travel/);
  await confirmDialog('Remove question');
  await advanceSeconds(1);
  await confirmDialog('Remove');

  const {fields} = await saveAndGetBody(server);

  expect(fields).toEqual([{...PLATE_FIELD, showIf: undefined}, NIGHTS_FIELD]);
});

test('a half-written question is restored after a restart', async () => {
  const {services, server} = await openBuilder();
  await pressButton('Add question');
  await enterText('Question', 'Where do you');
  await advanceSeconds(2);

  screen.unmount();
  await renderApp({services, server, route: '/admin/form-builder'});

  expect(await screen.findByText('1. Where do you')).toBeOnTheScreen();
});

test('a failed save reports the error and keeps the work', async () => {
  const {server} = await openBuilder();
  server.on(CREATE_ROUTE, failWith(createHttpError(500, 'internal_error')));
  await completeNewForm();

  await pressButton('Save form');

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
  expect(screen.getByText('1. Address')).toBeOnTheScreen();
});

test('saving after a lost response updates the form that was created', async () => {
  const {server} = await openBuilder();
  server.on(CREATE_ROUTE, failWith(createHttpError(409, 'form_exists')));
  await completeNewForm();

  const {id} = await saveAndGetBody(server, CREATE_ROUTE);

  expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([{params: {id}}]);
});

test('another admin’s changes are replaced only after a confirmation', async () => {
  const savedForm = createTestAdminForm();
  const {server} = await openBuilder(savedForm);
  server.on(UPDATE_ROUTE, failWith(createHttpError(409, 'form_changed')));
  await pressButton('Save form');
  await advanceSeconds(1);
  server.on(UPDATE_ROUTE, savedForm);

  await confirmDialog('Save anyway');

  const preconditions = server
    .getRequests(UPDATE_ROUTE)
    .map(({body}) => body.baseUpdatedAt);
  expect(preconditions).toEqual([savedForm.updatedAt, undefined]);
});

test('a copy is saved as a new form', async () => {
  const sourceForm = createTestAdminForm();
  const {server} = await openBuilder(sourceForm, 'sourceFormId');

  const body = await saveAndGetBody(server, CREATE_ROUTE);

  expect(body.id).not.toBe(sourceForm.id);
  expect(body).toMatchObject({
    title: 'Medical travel (copy)',
    fields: sourceForm.fields,
  });
});

test('an admin who does not review the form cannot change its reviewers', async () => {
  const reviewers = [
    {id: 'nurse', displayName: 'Rita Sam', email: 'rita@example.org'},
  ];

  await openBuilder(
    createTestAdminForm({
      reviewPolicy: 'chosen_admins',
      reviewers,
      canChangeReviewers: false,
    }),
  );

  expect(
    await screen.findByText(/Only a reviewer can change/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: 'All admins'})).toBeNull();
});
