import {
  ALERT_TITLE,
  getCheckInRoute,
  getEmergencyRoute,
  postUpdate,
  publishAlert,
} from './support/emergency';
import {expect, test} from './support/fixtures';
import {getButton, getVisibleText, signInMember} from './support/formFill';
import {getBanner, waitForLiveConnection} from './support/notifications';
import {openLink, readSharedText, restartApp, setOnline} from './support/phone';

const getPinnedAlert = page =>
  page.getByRole('button', {name: new RegExp(`EMERGENCY.*${ALERT_TITLE}`)});

const sendAlertWithCheckIn = async page => {
  await getButton(page, 'Send an emergency alert').click();
  await page.getByRole('textbox', {name: 'Title'}).fill(ALERT_TITLE);
  await page.getByRole('switch', {name: /Ask people to check in/}).click();
  await getButton(page, 'Send alert').click();
  await expect(
    page.getByText(/goes to all members \(2 people\)/),
  ).toBeVisible();
  await getButton(page, 'Send now').click();
};

test('an answer given offline changes the admin’s counts without a refresh', async ({
  server,
  admin,
  openApp,
}) => {
  const memberPage = await openApp({account: await signInMember(server)});
  const adminPage = await openApp({
    account: admin,
    route: '/admin/emergencies',
  });
  await Promise.all(
    [adminPage, memberPage].map(page => waitForLiveConnection(page)),
  );
  await sendAlertWithCheckIn(adminPage);
  await adminPage
    .getByRole('button', {name: `${ALERT_TITLE} Pinned until`})
    .click();
  await getButton(adminPage, 'Open check-in').click();
  await expect(adminPage.getByText('No requests for help')).toBeVisible();
  await expect(getPinnedAlert(memberPage)).toBeVisible();

  await setOnline(memberPage, false);
  await getButton(memberPage, 'I need help').click();
  await memberPage.getByRole('textbox', {name: 'Note'}).fill('Needs a ride');
  await getButton(memberPage, 'Send note').click();
  await expect(memberPage.getByText('Will send when online')).toBeVisible();
  await expect(getVisibleText(adminPage, '0 of 2 answered')).toBeVisible();
  await setOnline(memberPage, true);

  await expect(getVisibleText(adminPage, '1 of 2 answered')).toBeVisible();
  await expect(
    adminPage.getByRole('button', {name: /Mary Joe Needs a ride/}),
  ).toBeVisible();
});

test('an old queued answer does not replace one that staff recorded later', async ({
  server,
  admin,
  openApp,
}) => {
  const member = await signInMember(server);
  const alert = await publishAlert(admin);
  const page = await openApp({account: member});
  await expect(getPinnedAlert(page)).toBeVisible();
  await setOnline(page, false);
  await getButton(page, 'I’m safe').click();
  await expect(page.getByText('Will send when online')).toBeVisible();
  await restartApp(page);
  await admin.put(`${getEmergencyRoute(alert)}/check-ins/${member.user.id}`, {
    status: 'need_help',
  });

  await setOnline(page, true);

  await expect(page.getByText(/already has a newer answer/)).toBeVisible();
  await expect(page.getByText('You asked for help')).toBeVisible();
});

test('a request for help notifies the admin and opens the check-in', async ({
  server,
  admin,
  openApp,
}) => {
  const member = await signInMember(server);
  const alert = await publishAlert(admin);
  const page = await openApp({account: admin});
  await waitForLiveConnection(page);

  await member.put(`/items/${alert.id}/check-in`, {status: 'need_help'});
  await getBanner(page, 'Someone needs help').click();

  await expect(page.getByRole('button', {name: /Mary Joe/})).toBeVisible();
});

test('an answer taken by phone appears on the member’s phone', async ({
  server,
  admin,
  openApp,
}) => {
  const alert = await publishAlert(admin);
  const memberPage = await openApp({account: await signInMember(server)});
  await waitForLiveConnection(memberPage);
  const adminPage = await openApp({
    account: admin,
    route: getCheckInRoute(alert),
  });

  await adminPage.getByRole('tab', {name: 'No answer'}).click();
  await adminPage.getByRole('button', {name: /Mary Joe/}).click();
  await adminPage.getByRole('radio', {name: 'Safe'}).click();
  await getButton(adminPage, 'Record answer').click();

  await expect(adminPage.getByRole('group', {name: 'Safe: 1'})).toBeVisible();
  await expect(memberPage.getByText(/Recorded by staff/)).toBeVisible();
});

test('the check-in list is shared as CSV', async ({admin, openApp}) => {
  const alert = await publishAlert(admin);
  const page = await openApp({account: admin, route: getCheckInRoute(alert)});

  await getButton(page, 'Export').click();

  expect(await readSharedText(page)).toContain(
    'Dana Williams,admin@example.org,,No answer',
  );
});

test('an update is readable offline without having been opened', async ({
  server,
  admin,
  openApp,
}) => {
  const alert = await publishAlert(admin);
  const page = await openApp({account: await signInMember(server)});
  await waitForLiveConnection(page);
  const prefetch = page.waitForResponse(
    async response =>
      response.url().includes('/items?ids=') &&
      (await response.text().catch(() => '')).includes('The bridge is closed.'),
  );
  await postUpdate(admin, alert, {
    kind: 'update',
    text: 'The bridge is closed.',
  });
  await prefetch;

  await setOnline(page, false);
  await openLink(page, `/items/${alert.id}`);

  await expect(page.getByText('The bridge is closed.')).toBeVisible();
});

test('an extension postpones the expiry', async ({admin, openApp}) => {
  const alert = await publishAlert(admin);
  const page = await openApp({account: admin, route: getEmergencyRoute(alert)});

  await page.getByRole('button', {name: /Extend the alert/}).click();
  await getButton(page, 'Extend alert').click();

  await expect(page.getByText('Extended', {exact: true})).toBeVisible();
  const {expiresAt} = await admin.get(getEmergencyRoute(alert));
  expect(Date.parse(expiresAt)).toBeGreaterThan(Date.parse(alert.expiresAt));
});

test('the all-clear unpins the alert and is emailed', async ({
  server,
  admin,
  openApp,
}) => {
  const alert = await publishAlert(admin);
  const member = await signInMember(server);
  const memberPage = await openApp({account: member});
  await waitForLiveConnection(memberPage);
  const adminPage = await openApp({
    account: admin,
    route: getEmergencyRoute(alert),
  });

  await adminPage.getByRole('button', {name: /End with an all-clear/}).click();
  await getButton(adminPage, 'End alert').click();

  await expect(memberPage.getByRole('article')).toContainText('All clear');
  await expect(getPinnedAlert(memberPage)).toBeHidden();
  await expect
    .poll(async () => (await server.listMail(member.user.email))[0].subject)
    .toBe(`All clear: ${ALERT_TITLE}`);
});
