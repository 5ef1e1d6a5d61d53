import {setOnline} from '../support/phone';
import {chooseRoster, ROSTER_ROUTE} from '../support/roster';

const ROSTER_LINES = [
  'Name,E-mail,Phone,Groups,Band number',
  'Margaret ᒫᑲᕆᐟ Charlie-Williams,margaret.charlie-williams@example.org,250-555-0142,"Elders, Language keepers",1',
  'Dana Williams,admin@example.org,250-555-0100,Health staff,2',
  'Joseph Paul,,250-555-0143,Elders,3',
  'Ann George,georges@example.org,,Elders,4',
  'Sam George,georges@example.org,,Elders,5',
  'Lena Tom,lena@example.org,ask her son,,6',
  ',new.member@example.org,,,7',
  ...Array.from(
    {length: 1480},
    (_, index) =>
      `Member ${index + 1},member${index + 1}@example.org,,Band members,`,
  ),
];

const createScene = (name, prepareScene, expectedText) => ({
  name,
  open: async ({admin, openApp}) => {
    const page = await openApp({account: admin, route: ROSTER_ROUTE});
    await prepareScene?.(page);
    await page.getByText(expectedText).first().scrollIntoViewIfNeeded();
    return page;
  },
});

const openTab = name => async page => {
  await chooseRoster(page, ROSTER_LINES);
  await page.getByRole('tab', {name}).click();
};

export default [
  createScene('guide', null, 'Add everyone at once'),
  createScene(
    'sending',
    async page => {
      await page.route('**/admin/users/import*', () => {});
      await chooseRoster(page, ROSTER_LINES);
    },
    'Sending',
  ),
  createScene(
    'preview',
    page => chooseRoster(page, ROSTER_LINES),
    'people to import',
  ),
  createScene('preview-new', openTab('New'), 'member3@'),
  createScene('preview-updated', openTab('Updated'), 'New phone'),
  createScene('preview-skipped', openTab('Skipped'), 'ask her son'),
  createScene(
    'no-changes',
    page => chooseRoster(page, ['Email', 'admin@example.org']),
    'Nothing to import',
  ),
  createScene(
    'refused',
    page =>
      chooseRoster(page, ['Email,Name', 'rene@example.org,René'], 'latin1'),
    'CSV UTF-8',
  ),
  createScene(
    'offline',
    async page => {
      await setOnline(page, false);
      await chooseRoster(page, ROSTER_LINES);
    },
    'Check your connection',
  ),
  createScene(
    'imported',
    async page => {
      await chooseRoster(page, ROSTER_LINES);
      await page.getByRole('button', {name: /^Import 1/}).click();
    },
    'people imported',
  ),
];
