import {addDays} from 'date-fns';
import {
  getEmergencyRoute,
  postUpdate,
  publishAlert,
} from '../support/emergency';
import {getButton, signInMember} from '../support/formFill';
import {setOnline} from '../support/phone';

const waitForText = (page, text) =>
  page.getByText(text).filter({visible: true}).first().waitFor();

const openFeed = async ({server, admin, openApp}) => {
  const alert = await publishAlert(admin);
  const member = await signInMember(server);
  const page = await openApp({account: member});
  await waitForText(page, 'Are you safe?');
  return {page, alert, member};
};

const openUpdatedPost = async ({server, admin, openApp}, lastUpdate) => {
  const alert = await publishAlert(admin);
  await postUpdate(admin, alert, {
    kind: 'update',
    text: 'The River Road bridge is closed. Use the north road.',
  });
  await postUpdate(admin, alert, lastUpdate);
  const page = await openApp({
    account: await signInMember(server),
    route: `/items/${alert.id}`,
  });
  await waitForText(page, 'First message');
  return page;
};

const openHelpRequest = async ({server, admin, openApp}) => {
  const alert = await publishAlert(admin);
  const member = await signInMember(server);
  await member.put(`/items/${alert.id}/check-in`, {
    status: 'need_help',
    note: 'I need a ride and I use a walker',
  });
  const page = await openApp({account: member, route: `/items/${alert.id}`});
  await page.getByRole('button', {name: /You asked for help/}).waitFor();
  return page;
};

export default [
  {
    name: 'feed-question',
    open: async context => (await openFeed(context)).page,
  },
  {
    name: 'feed-safe-queued',
    open: async context => {
      const {page} = await openFeed(context);
      await setOnline(page, false);
      await getButton(page, 'I’m safe').click();
      await waitForText(page, 'Will send when online');
      return page;
    },
  },
  {
    name: 'feed-superseded',
    open: async context => {
      const {page, alert, member} = await openFeed(context);
      await setOnline(page, false);
      await getButton(page, 'I’m safe').click();
      await context.admin.put(
        `${getEmergencyRoute(alert)}/check-ins/${member.user.id}`,
        {status: 'need_help'},
      );
      await setOnline(page, true);
      await waitForText(page, 'Recorded by staff');
      return page;
    },
  },
  {
    name: 'note-sheet-offline',
    open: async context => {
      const {page} = await openFeed(context);
      await setOnline(page, false);
      await getButton(page, 'I need help').click();
      await waitForText(page, 'What do you need?');
      return page;
    },
  },
  {name: 'post-help-requested', open: openHelpRequest},
  {
    name: 'change-sheet',
    open: async context => {
      const page = await openHelpRequest(context);
      await page.getByRole('button', {name: /You asked for help/}).click();
      await waitForText(page, 'Change your answer');
      return page;
    },
  },
  {
    name: 'post-extended',
    open: context =>
      openUpdatedPost(context, {
        kind: 'extension',
        expiresAt: addDays(new Date(), 5),
      }),
  },
  {
    name: 'post-all-clear',
    open: context =>
      openUpdatedPost(context, {
        kind: 'all_clear',
        text: 'The water is down and it is safe to go home. ᑭᓇᓈᐢᑯᒥᑎᓈᓈᐣ',
      }),
  },
];
