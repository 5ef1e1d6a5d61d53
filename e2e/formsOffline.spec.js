import {signInWithCode} from './support/account';
import {expect, test} from './support/fixtures';
import {
  attachLetter,
  fillTravelAnswers,
  getButton,
  getFormCard,
  getNightsField,
  getVisibleText,
  listSubmissions,
  openBlankForm,
  openDraft,
  selectTab,
  signForm,
  submitOffline,
} from './support/formFill';
import {ALL_TYPE_FIELDS, TRAVEL_ANSWERS, updateForm} from './support/forms';
import {restartApp, setOnline} from './support/phone';

test('a form filled, signed and submitted offline arrives whole after two restarts', async ({
  server,
  admin,
  openApp,
}) => {
  const {page, member} = await openBlankForm(
    {server, admin, openApp},
    {fields: ALL_TYPE_FIELDS, requiresSignature: true},
  );
  await page.clock.install();
  await setOnline(page, false);
  await fillTravelAnswers(page);
  await attachLetter(page);
  await expect(page.getByText('Will upload when online')).toBeVisible();
  await page.clock.runFor(6_000);

  await restartApp(page);
  await openDraft(page);
  await expect(getNightsField(page)).toHaveValue('2');
  await expect(page.getByText('Will upload when online')).toBeVisible();

  await signForm(page);
  await getButton(page, 'Submit').click();
  await expect(getVisibleText(page, 'Will send when online')).toBeVisible();
  await restartApp(page);
  await setOnline(page, true);

  await expect.poll(() => listSubmissions(member)).toHaveLength(1);
  const [{answers, files, signaturePath}] = await listSubmissions(member);
  expect(answers).toMatchObject(TRAVEL_ANSWERS);
  expect(files).toContainEqual(
    expect.objectContaining({path: answers.letter, mime: 'image/jpeg'}),
  );
  expect(await member.get(`${signaturePath}/metadata`)).toMatchObject({
    mime: 'image/png',
  });
});

test('a submit whose response is lost makes one submission and one notification', async ({
  server,
  admin,
  openApp,
}) => {
  const {page, member} = await openBlankForm({server, admin, openApp});
  let requestCount = 0;
  await page.route(`${server.url}/submissions/*/submit`, async route => {
    requestCount += 1;
    const response = await route.fetch();
    await (requestCount === 1 ? route.abort() : route.fulfill({response}));
  });
  await fillTravelAnswers(page);

  await getButton(page, 'Submit').click();

  await expect(getVisibleText(page, 'Your form was sent')).toBeVisible();
  expect(requestCount).toBe(2);
  expect(await listSubmissions(member)).toHaveLength(1);
  await expect
    .poll(async () => (await admin.get('/notifications')).items)
    .toHaveLength(1);
});

test('a queued submit to a form that has closed fails with the reason, and its answers stay readable', async ({
  server,
  admin,
  openApp,
}) => {
  const {page, form} = await openBlankForm({server, admin, openApp});
  await submitOffline(page);
  await updateForm(admin, form, {open: false});

  await setOnline(page, true);

  await expect(page.getByRole('alert')).toContainText('This form has closed');
  await getFormCard(page).click();
  await expect(getVisibleText(page, 'March 1, 2027')).toBeVisible();
  await expect(getVisibleText(page, 'Medical van')).toBeVisible();
});

test('a form queued before its session expired is neither shown to nor sent by the next account', async ({
  server,
  admin,
  openApp,
}) => {
  const {page, member} = await openBlankForm({server, admin, openApp});
  await server.signIn('sam@example.org', {displayName: 'Sam Paul'});
  await submitOffline(page);
  await member.delete('/auth/session');

  await setOnline(page, true);
  await signInWithCode(page, server, 'sam@example.org');
  await selectTab(page, 'Forms');

  await selectTab(page, 'Submitted');
  await expect(getVisibleText(page, 'Nothing sent yet')).toBeVisible();
  await selectTab(page, 'Drafts');
  await expect(getVisibleText(page, 'No drafts')).toBeVisible();
  expect((await admin.get('/admin/submissions')).items).toEqual([]);
});
