import {fireEventAsync, screen} from '@testing-library/react-native';
import {createTestUser} from '../../../dev/testing/accounts';
import {createFakeServer} from '../../../dev/testing/fakeServer';
import {advanceSeconds, pressButton} from '../../../dev/testing/interactions';
import {createPage, TEST_ADMIN} from '../../../dev/testing/people';
import {renderScreen} from '../../../dev/testing/render';
import PeoplePicker from './PeoplePicker';

const LIST_ROUTE = 'GET /admin/users';
const BEN = {id: 'ben', displayName: 'Ben Paul', email: 'ben@example.org'};
const ZOE = {id: 'zoe', displayName: '', email: 'zoe@example.org'};

const renderPicker = async props => {
  const onChange = jest.fn();
  const {server} = await renderScreen(
    <PeoplePicker
      label="Reviewers"
      value={[]}
      onChange={onChange}
      {...props}
    />,
    {
      user: TEST_ADMIN,
      server: createFakeServer({
        [LIST_ROUTE]: ({query}) =>
          createPage(createTestUser(query.query === 'zoe' ? ZOE : BEN)),
      }),
    },
  );
  return {server, onChange};
};

beforeEach(() => jest.useFakeTimers());

test('a search result is added to the earlier selection', async () => {
  const {onChange} = await renderPicker({value: [BEN]});
  await pressButton(/Choose reviewers/);
  await fireEventAsync.changeText(
    await screen.findByLabelText('Search people'),
    'zoe',
  );
  await advanceSeconds(1);

  await fireEventAsync.press(
    await screen.findByRole('checkbox', {name: /zoe@example.org/}),
  );

  expect(onChange).toHaveBeenCalledWith([BEN, ZOE]);
});

test('a chosen person is removed without opening the sheet', async () => {
  const {onChange} = await renderPicker({value: [BEN, ZOE]});

  await pressButton('Remove Ben Paul');

  expect(onChange).toHaveBeenCalledWith([ZOE]);
});

test('no account is requested while the sheet is closed', async () => {
  const {server} = await renderPicker();

  await screen.findByText('Choose reviewers');

  expect(server.getRequests(LIST_ROUTE)).toEqual([]);
});

test('only active accounts with the given role are requested', async () => {
  const {server} = await renderPicker({role: 'admin'});

  await pressButton(/Choose reviewers/);

  expect(server.getRequests(LIST_ROUTE)).toMatchObject([
    {query: {role: 'admin', status: 'active'}},
  ]);
});
