import {getButton} from '../support/formFill';
import {openLink, restartApp} from '../support/phone';
import {fillField} from '../support/posts';
import {createStateScenes} from '../support/stateScenes';

// The admin fixture has set up the community, so this replaces the server's response.
const openSetup = async ({server, admin, openApp}) => {
  const community = await admin.get('/community');
  const page = await openApp({account: admin, network: 'pending'});
  await page.route(`${server.url}/community`, route =>
    route.fulfill({json: {...community, isSetUp: false}}),
  );
  await restartApp(page);
  await page.getByRole('tab', {name: 'More'}).waitFor();
  await openLink(page, '/admin');
  await getButton(page, 'Finish set-up').waitFor();
  return page;
};

export default [
  {name: 'setup', open: openSetup},
  {
    name: 'setup-invalid',
    open: async fixtures => {
      const page = await openSetup(fixtures);
      await fillField(page, 'Office phone (optional)', '555');
      await getButton(page, 'Finish set-up').click();
      await page.getByText('Enter your community’s name').waitFor();
      return page;
    },
  },
  ...createStateScenes('home', {route: '/admin', role: 'admin'}),
];
