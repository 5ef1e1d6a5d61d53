import {expect, test} from './support/fixtures';
import {getDeviceState, readSharedText} from './support/phone';
import {publishItem} from './support/posts';

const EVENT = {
  category: 'event',
  title: 'Winter wellness gathering',
  audience: 'public',
  eventStart: '2031-01-23T11:00:00-08:00',
};

const pressButton = (page, name) => page.getByRole('button', {name}).click();

test('acceptance check 4: an event is added to the calendar once, with its start time', async ({
  server,
  admin,
  openApp,
}) => {
  const item = await publishItem(admin, EVENT);
  const route = `/items/${item.id}`;
  const page = await openApp({
    account: await server.signIn('mary@example.org'),
    route,
  });
  await pressButton(page, 'Add to calendar');
  await expect(page.getByText('Added to your calendar')).toBeVisible();

  await pressButton(page, 'Add to calendar');

  await expect(page.getByText('Updated in your calendar')).toBeVisible();
  expect(await getDeviceState(page)).toMatchObject({
    permissionRequests: ['calendar'],
    calendarEvents: [
      {
        title: EVENT.title,
        startDate: '2031-01-23T19:00:00.000Z',
        endDate: '2031-01-23T20:00:00.000Z',
      },
    ],
  });
});

test('a visitor who denies calendar access can share an .ics file', async ({
  admin,
  openApp,
}) => {
  const item = await publishItem(admin, EVENT);
  const page = await openApp({route: `/items/${item.id}`});
  await page.evaluate(() =>
    window.previewControls.setPromptResponse('calendar', 'denied'),
  );
  await pressButton(page, 'Add to calendar');
  await expect(
    page.getByText('Allow calendar access in settings'),
  ).toBeVisible();

  await pressButton(page, 'Share calendar file');

  expect(await readSharedText(page)).toContain('DTSTART:20310123T190000Z');
});
