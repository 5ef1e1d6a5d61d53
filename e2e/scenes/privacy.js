import {createSignatureFile} from '../../dev/seed/sampleFiles';
import {createForm, submitForm} from '../support/forms';
import {publishItem} from '../support/posts';
import {
  deleteAccount,
  getDeletionRoute,
  openDeletionDialog,
} from '../support/privacy';
import {createStateScenes} from '../support/stateScenes';

const REQUESTS_ROUTE = '/admin/deletion-requests';
const UNKNOWN_ACCOUNT = {user: {id: '00000000-0000-4000-8000-000000000000'}};

const signInMember = server =>
  server.signIn('margaret.charlie-williams@example.org', {
    displayName: 'Margaret ᒫᑲᕆᐟ Charlie-Williams',
  });

const createRequester = async ({server, admin}) => {
  const member = await signInMember(server);
  await submitForm(member, await createForm(admin));
  await member.upload(await createSignatureFile());
  await member.post('/tickets', {subject: 'Printing', text: 'How do I print?'});
  await member.put(`/items/${(await publishItem(admin)).id}/like`);
  await member.post('/me/deletion-request');
  return member;
};

const createSettingsScene = (name, prepareScene) => ({
  name,
  open: async ({server, openApp}) => {
    const page = await openApp({
      account: await signInMember(server),
      route: '/settings',
    });
    await page.getByText('Call the band office').scrollIntoViewIfNeeded();
    await prepareScene?.(page);
    return page;
  },
});

const openRequestDialog = page =>
  page.getByRole('button', {name: /^Delete my data/}).click();

const createDeletionScene = (name, getSubject, prepareScene) => ({
  name,
  open: async ({server, admin, openApp}) => {
    const route = getDeletionRoute(await getSubject({server, admin}));
    const page = await openApp({account: admin, route});
    await page.getByText('What will be deleted').waitFor();
    await prepareScene?.(page);
    return page;
  },
});

export default [
  createSettingsScene('settings'),
  createSettingsScene('request-dialog', openRequestDialog),
  createSettingsScene('requested', async page => {
    await openRequestDialog(page);
    await page.getByRole('button', {name: 'Send request'}).click();
    await page
      .getByRole('button', {name: 'Keep my account'})
      .scrollIntoViewIfNeeded();
  }),
  {
    name: 'requests',
    open: async ({server, admin, openApp}) => {
      await createRequester({server, admin});
      const unnamed = await server.signIn('joseph.paul@example.org');
      await unnamed.post('/me/deletion-request');
      const page = await openApp({account: admin, route: REQUESTS_ROUTE});
      await page.getByText(unnamed.user.email).waitFor();
      return page;
    },
  },
  ...createStateScenes('requests', {route: REQUESTS_ROUTE, role: 'admin'}),
  createDeletionScene('delete', createRequester),
  createDeletionScene('delete-not-requested', ({server}) =>
    signInMember(server),
  ),
  createDeletionScene('delete-last-admin', ({admin}) => admin),
  createDeletionScene('delete-dialog', createRequester, openDeletionDialog),
  createDeletionScene('deleted', createRequester, deleteAccount),
  ...createStateScenes('delete', {
    route: getDeletionRoute(UNKNOWN_ACCOUNT),
    role: 'admin',
  }),
];
