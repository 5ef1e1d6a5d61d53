import {seedCommunity} from '../../dev/seed/index.mjs';

/** Returns a scene of the community that `npm run dev` creates. */
const createDemoScene = (
  name,
  {accountKey, route, expectedText, hasImage},
) => ({
  name,
  open: async ({server, openApp}) => {
    const {accounts} = await seedCommunity(server);
    const page = await openApp({account: accounts[accountKey], route});
    await page.getByText(expectedText).waitFor();
    if (hasImage) {
      await page.locator('img').first().waitFor();
    }
    return page;
  },
});

export default [
  createDemoScene('feed', {
    accountKey: 'elder',
    expectedText: '1 document to sign',
    hasImage: true,
  }),
  createDemoScene('inbox', {
    accountKey: 'elder',
    route: '/inbox',
    expectedText: 'Your form was returned',
  }),
  createDemoScene('admin-home', {
    accountKey: 'admin',
    route: '/admin',
    expectedText: '1 approval requested',
  }),
];
