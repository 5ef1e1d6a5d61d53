import {expect, test} from './support/fixtures';
import {
  chooseAppointmentDate,
  getButton,
  getFormCard,
  getNightsField,
  getVisibleText,
  listDraftAnswers,
  openBlankForm,
  openDraft,
  selectTab,
  signInMember,
} from './support/formFill';
import {createForm, saveDraft} from './support/forms';
import {setOnline} from './support/phone';

test('acceptance check 5: a partly filled form is under Drafts with its answers after leaving', async ({
  server,
  admin,
  openApp,
}) => {
  const {page} = await openBlankForm({server, admin, openApp});
  await getNightsField(page).fill('3');
  await page.getByRole('radio', {name: 'Medical van'}).click();

  await getButton(page, 'Back').click();
  await openDraft(page);

  await expect(getNightsField(page)).toHaveValue('3');
  await expect(page.getByRole('radio', {name: 'Medical van'})).toBeChecked();
});

test('a draft continues on another phone', async ({server, admin, openApp}) => {
  const {page, member} = await openBlankForm({server, admin, openApp});
  await getNightsField(page).fill('3');
  await expect.poll(() => listDraftAnswers(member)).toEqual([{nights: '3'}]);

  const otherPage = await openApp({account: member});
  await openDraft(otherPage);

  await expect(getNightsField(otherPage)).toHaveValue('3');
});

test('2027-03-01 is still March 1 after three saves in America/Vancouver', async ({
  server,
  admin,
  openApp,
}) => {
  const {page, member} = await openBlankForm({server, admin, openApp});
  await chooseAppointmentDate(page, '2027-03-01');

  // A new phone has only the server's copy, so each save is a full round trip.
  let currentPage = page;
  for (const nights of ['1', '2', '3']) {
    await getNightsField(currentPage).fill(nights);
    await getButton(currentPage, 'Back').click();
    await expect
      .poll(() => listDraftAnswers(member))
      .toEqual([{appointmentDate: '2027-03-01', nights}]);
    currentPage = await openApp({account: member});
    await openDraft(currentPage);
  }

  await expect(getVisibleText(currentPage, 'March 1, 2027')).toBeVisible();
});

test('both copies are kept when two phones change one draft', async ({
  server,
  admin,
  openApp,
}) => {
  const form = await createForm(admin);
  const member = await signInMember(server);
  const {id} = await saveDraft(member, form, {nights: '1'});
  const page = await openApp({account: member});
  await openDraft(page);
  await setOnline(page, false);
  await getNightsField(page).fill('2');
  await getButton(page, 'Back').click();
  await saveDraft(member, form, {nights: '3'}, {id});

  await setOnline(page, true);

  await expect(getFormCard(page)).toHaveCount(2);
  expect(await listDraftAnswers(member)).toEqual([
    {nights: '2'},
    {nights: '3'},
  ]);
});

test('a draft deleted offline leaves the account after reconnecting', async ({
  server,
  admin,
  openApp,
}) => {
  const member = await signInMember(server);
  await saveDraft(member, await createForm(admin), {nights: '1'});
  const page = await openApp({account: member, route: '/forms'});
  await selectTab(page, 'Drafts');
  await getButton(page, 'Delete draft of Medical travel request').click();
  await setOnline(page, false);
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No drafts')).toBeVisible();

  await setOnline(page, true);

  await expect.poll(() => listDraftAnswers(member)).toEqual([]);
});
