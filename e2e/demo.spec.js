import {seedCommunity} from '../dev/seed/index.mjs';
import {enterCode, requestCode} from './support/account';
import {expect, test} from './support/fixtures';
import {getDeviceState, restartApp} from './support/phone';

const JOB_TITLE = 'Community health nurse';
const EMAIL = 'new.member@example.org';

const getButton = (page, name) => page.getByRole('button', {name, exact: true});

test.beforeEach(({server}) => seedCommunity(server));

test('a visitor finds a job posting and starts an application by email', async ({
  openApp,
}) => {
  const page = await openApp({isFirstLaunch: true});
  await getButton(page, 'Continue without signing in').click();

  await getButton(page, 'Search').click();
  await getButton(page, 'Jobs').click();
  await page.getByRole('article').getByText(JOB_TITLE).click();
  await page.getByRole('link', {name: 'jobs@example.org'}).click();

  await expect
    .poll(() => getDeviceState(page))
    .toMatchObject({openedUrls: ['mailto:jobs@example.org']});
});

test('a new member signs in across a restart and likes a post', async ({
  server,
  openApp,
}) => {
  const page = await openApp({isFirstLaunch: true});
  await requestCode(page, EMAIL);
  await restartApp(page);
  await enterCode(page, await server.getSignInCode(EMAIL));
  await page.getByRole('textbox', {name: 'Name'}).fill('Rose Paul');
  await getButton(page, 'Continue').click();

  await getButton(page, `Like ${JOB_TITLE}`).click();
  await page.getByRole('tab', {name: 'Liked'}).click();

  await expect(page.getByRole('article')).toHaveText([RegExp(JOB_TITLE)]);
});
