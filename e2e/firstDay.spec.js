import {createPhotoFile} from '../dev/seed/sampleFiles';
import {signInWithCode} from './support/account';
import {expect, test} from './support/fixtures';
import {getButton} from './support/formFill';
import {pressDialogButton} from './support/people';
import {addPhoto, fillField, publishToGroup} from './support/posts';

const TITLE = 'Lunch on Friday';
const ELDER = {
  name: 'Mary Joe',
  email: 'mary@example.org',
  groupName: 'Elders',
};
const YOUTH = {name: 'Sam Paul', email: 'sam@example.org', groupName: 'Youth'};

const signInOnNewPhone = async ({server, openApp}, email) => {
  const page = await openApp({isFirstLaunch: true});
  await signInWithCode(page, server, email);
  return page;
};

const setUpCommunity = async page => {
  await fillField(page, 'Name', 'Dana Williams');
  await getButton(page, 'Continue').click();
  await page.getByRole('tab', {name: 'More'}).click();
  await getButton(page, /^Admin/).click();
  await fillField(page, 'Community name', 'Cedar River');
  await getButton(page, 'Finish set-up').click();
};

const createGroup = async (page, name) => {
  await getButton(page, 'New group').click();
  await fillField(page, 'Group name', name);
  await pressDialogButton(page, 'Create group');
  await page.getByRole('dialog').waitFor({state: 'hidden'});
};

const addPerson = async (page, {name, email, groupName}) => {
  await getButton(page, 'Add a person').click();
  await fillField(page, 'Name', name);
  await fillField(page, 'Email', email);
  await page.getByRole('checkbox', {name: groupName}).click();
  await getButton(page, 'Add person').click();
  await page.getByRole('heading', {name}).waitFor();
  await getButton(page, 'Back').click();
};

const addGroupsAndPeople = async page => {
  await getButton(page, /^Create groups/).click();
  await createGroup(page, ELDER.groupName);
  await createGroup(page, YOUTH.groupName);
  await page.getByRole('tab', {name: 'People'}).click();
  await addPerson(page, ELDER);
  await addPerson(page, YOUTH);
  await getButton(page, 'Back').click();
};

const publishPhotoPost = async (page, groupName) => {
  await getButton(page, 'New post').click();
  await fillField(page, 'Title', TITLE);
  await fillField(page, 'Message', 'Rides are free.');
  await addPhoto(page, await createPhotoFile({name: 'Hall.jpg'}));
  await page.getByText(/^Uploaded/).waitFor();
  await publishToGroup(page, groupName);
};

test('on an empty installation, the first admin’s photo post reaches only its group', async ({
  server,
  openApp,
}) => {
  const adminPage = await signInOnNewPhone(
    {server, openApp},
    'dana@example.org',
  );
  await setUpCommunity(adminPage);
  await addGroupsAndPeople(adminPage);

  await publishPhotoPost(adminPage, ELDER.groupName);

  const elderPage = await signInOnNewPhone({server, openApp}, ELDER.email);
  await elderPage.getByText(TITLE).click();
  await expect(getButton(elderPage, /photo/i).locator('img')).toBeAttached();
  await getButton(elderPage, `Like ${TITLE}`).click();
  const elder = await server.signIn(ELDER.email);
  await expect
    .poll(() => elder.get('/likes'))
    .toMatchObject({items: [{title: TITLE}]});
  const youthPage = await signInOnNewPhone({server, openApp}, YOUTH.email);
  await expect(
    youthPage.getByRole('heading', {name: 'Nothing posted yet'}),
  ).toBeVisible();
});
