import {expect, test} from './support/fixtures';
import {createGroup, publishItem} from './support/posts';
import {chooseRoster, ROSTER_ROUTE} from './support/roster';

const ROSTER_LINES = [
  '\uFEFFMembers 2027',
  'Name;E-mail;Groups',
  'Mary ᒫᑲᕆᐟ Joe;Mary@Example.org;Elders',
];

const importRoster = async page => {
  await chooseRoster(page, ROSTER_LINES);
  await page.getByRole('button', {name: 'Import 1 person'}).click();
  await page.getByRole('button', {name: 'Done'}).click();
};

test('an imported person appears in the user list', async ({
  admin,
  openApp,
}) => {
  const page = await openApp({account: admin, route: '/admin/users'});
  await page.getByRole('button', {name: 'Import', exact: true}).click();

  await importRoster(page);

  await expect(page.getByRole('button', {name: /Mary ᒫᑲᕆᐟ Joe/})).toBeVisible();
});

test('an imported person who signs in with another letter case sees their group’s posts', async ({
  server,
  admin,
  openApp,
}) => {
  const elders = await createGroup(admin, 'Elders');
  await publishItem(admin, {
    title: 'Elders’ lunch',
    audience: 'groups',
    groupIds: [elders.id],
  });
  await importRoster(await openApp({account: admin, route: ROSTER_ROUTE}));

  const page = await openApp({
    account: await server.signIn('MARY@example.ORG'),
  });

  await expect(page.getByText('Elders’ lunch')).toBeVisible();
});
