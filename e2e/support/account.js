import {openLink} from './phone';

const getCodeField = page => page.getByRole('textbox', {name: '6-digit code'});

export const submitEmail = async (page, email) => {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('button', {name: 'Send my code'}).click();
};

export const requestCode = async (page, email) => {
  await submitEmail(page, email);
  await getCodeField(page).waitFor();
};

export const enterCode = (page, code) => getCodeField(page).fill(code);

/** Enters a code that differs from the one that was mailed to `email`. */
export const enterWrongCode = async (page, server, email) => {
  const code = await server.getSignInCode(email);
  await enterCode(page, code === '482913' ? '482914' : '482913');
};

/** Signs in on the open sign-in screen. */
export const signInWithCode = async (page, server, email) => {
  await requestCode(page, email);
  await enterCode(page, await server.getSignInCode(email.toLowerCase()));
};

/** Requests codes for `email` until the server refuses. */
export const exhaustCodeRequests = async (server, email) => {
  const requests = Array.from({length: 20}, () =>
    server.visitor.post('/auth/code', {email}),
  );
  await Promise.allSettled(requests);
};

export const openSignOutDialog = async page => {
  await openLink(page, '/settings');
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page.getByRole('heading', {name: 'Sign out?'}).waitFor();
};

export const signOut = async page => {
  await openSignOutDialog(page);
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await page.getByRole('tab', {name: 'Feed'}).waitFor();
};
