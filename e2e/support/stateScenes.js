const NETWORK_BY_STATE = {
  empty: undefined,
  loading: 'pending',
  error: 'failing',
  offline: 'offline',
};

const getAccount = async (role, {server, admin}) => {
  if (role === 'member') {
    return server.signIn('mary@example.org', {displayName: 'Mary Joe'});
  }
  return role === 'admin' ? admin : undefined;
};

const waitForState = (page, state) => {
  const skeleton = page.getByRole('progressbar', {name: 'Loading'}).first();
  return skeleton.waitFor({state: state === 'loading' ? 'visible' : 'hidden'});
};

/** Returns the scenes of `route` that need no data: one for each of `states`. */
export const createStateScenes = (
  name,
  {route, role, states = Object.keys(NETWORK_BY_STATE)},
) =>
  states.map(state => ({
    name: `${name}-${state}`,
    open: async ({server, admin, openApp}) => {
      const page = await openApp({
        account: await getAccount(role, {server, admin}),
        route,
        network: NETWORK_BY_STATE[state],
      });
      await page.getByRole('heading').first().waitFor();
      await waitForState(page, state);
      return page;
    },
  }));
