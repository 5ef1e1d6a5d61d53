import {screen} from '@testing-library/react-native';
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
  renderAsAdmin,
} from '../../../dev/testing/posts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const published = createTestAdminItem({
  title: 'Lunch',
  audience: 'groups',
  groupIds: [ELDERS.id],
});
const draft = createTestAdminItem({title: 'Feast', status: 'draft'});
const archived = createTestAdminItem({title: 'Flu clinic', status: 'archived'});

const renderPostList = () =>
  renderAsAdmin('/admin/items', createPostServer([published, draft, archived]));

test('a row names the groups that can see the post', async () => {
  await renderPostList();

  expect(await screen.findByText(/News · Elders/)).toBeOnTheScreen();
});

test('a draft opens in Compose', async () => {
  await renderPostList();
  await pressControl('radio', 'Drafts');

  await pressButton(/^Feast/);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Feast');
});

test('saving a draft returns to the list of drafts', async () => {
  await renderPostList();
  await pressButton('New post');
  await fillField('Title', 'Feast');

  await pressButton('Save draft');

  expect(await screen.findByRole('radio', {name: 'Drafts'})).toBeChecked();
});

test('a published post is archived after confirmation', async () => {
  const {server} = await renderPostList();
  await pressButton('Options for Lunch');
  await confirmDialog('Archive');

  await confirmDialog('Archive post');

  expect(
    server.getRequests(`POST /admin/items/${published.id}/archive`),
  ).toHaveLength(1);
});

test('an archived post is restored', async () => {
  const {server} = await renderPostList();
  await pressControl('radio', 'Archived');
  await pressButton('Options for Flu clinic');

  await confirmDialog('Restore');

  expect(
    server.getRequests(`POST /admin/items/${archived.id}/restore`),
  ).toHaveLength(1);
});

test('a draft is deleted after confirmation', async () => {
  const {server} = await renderPostList();
  await pressControl('radio', 'Drafts');
  await pressButton('Options for Feast');
  await confirmDialog('Delete');

  await confirmDialog('Delete post');

  expect(server.getRequests(`DELETE /admin/items/${draft.id}`)).toHaveLength(1);
});
