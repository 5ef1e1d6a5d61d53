import {addDays, set} from 'date-fns';
import {publishItem} from '../support/posts';

const createScene = (name, {permission, expectedText}) => ({
  name,
  open: async ({admin, openApp}) => {
    const item = await publishItem(admin, {
      category: 'event',
      title: 'Elders’ lunch and language circle ᑕᓂᓯ',
      body: 'Soup and bannock at noon, then stories. Rides are free.',
      audience: 'public',
      eventStart: set(addDays(new Date(), 9), {hours: 12, minutes: 0}),
      eventLocation: 'Community hall',
    });
    const page = await openApp({route: `/items/${item.id}`});
    await page.evaluate(
      status => window.previewControls.setPermission('calendar', status),
      permission,
    );
    await page.getByRole('button', {name: 'Add to calendar'}).click();
    await page.getByText(expectedText).waitFor();
    return page;
  },
});

export default [
  createScene('added', {
    permission: 'granted',
    expectedText: 'Added to your calendar',
  }),
  createScene('denied', {
    permission: 'denied',
    expectedText: 'Allow calendar access in settings',
  }),
];
