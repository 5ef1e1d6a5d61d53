import {fireEventAsync, screen} from '@testing-library/react-native';
import {createHttpError, failWith} from '../../../../dev/testing/fakeServer';
import {pressButton} from '../../../../dev/testing/interactions';
import {openAdminRoute} from '../../../../dev/testing/people';

const CREATE_ROUTE = 'POST /admin/users';

const enterPerson = async email => {
  await fireEventAsync.changeText(
    await screen.findByLabelText('Name'),
    'Mary Joe',
  );
  await fireEventAsync.changeText(screen.getByLabelText('Email'), email);
};

beforeEach(() => jest.useFakeTimers());

test('an incomplete email address is not sent', async () => {
  const {server} = await openAdminRoute('/admin/add-user');
  await enterPerson('mary@example');

  await pressButton('Add person');

  expect(
    await screen.findByRole('alert', {name: /Enter an email address/}),
  ).toBeOnTheScreen();
  expect(server.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('an email address in use is reported, and the input is kept', async () => {
  await openAdminRoute('/admin/add-user', {
    [CREATE_ROUTE]: failWith(createHttpError(409, 'email_taken')),
  });
  await enterPerson('mary@example.org');

  await pressButton('Add person');

  expect(
    await screen.findByRole('alert', {name: /already has this email/}),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mary Joe');
});

test('leaving with unsaved input asks first', async () => {
  await openAdminRoute('/admin/add-user');
  await enterPerson('mary@example.org');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
