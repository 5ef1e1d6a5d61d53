/**
 * Returns the relative URL of the page that runs the app.
 * `startState` is {token, user, textScale, route, isOffline, isFirstLaunch}, all
 * optional. Without it the app starts from what the browser has stored.
 */
export const buildPhoneUrl = (serverUrl, startState) => {
  const query = new URLSearchParams({serverUrl});
  const fragment = startState
    ? `#${encodeURIComponent(JSON.stringify(startState))}`
    : '';
  return `phone.html?${query}${fragment}`;
};

export const parsePhoneUrl = ({search, hash}) => ({
  serverUrl: new URLSearchParams(search).get('serverUrl'),
  startState: hash ? JSON.parse(decodeURIComponent(hash.slice(1))) : null,
});
