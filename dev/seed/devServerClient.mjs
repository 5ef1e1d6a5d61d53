import axios from 'axios';

const unwrapResponse = response => response.data;

const describeFailure = error => {
  const {method, url} = error.config;
  const detail = JSON.stringify(error.response?.data ?? error.code);
  throw new Error(`${method.toUpperCase()} ${url} failed: ${detail}`);
};

/** Returns API calls that send `token` and resolve to the response body. */
const createAccount = (serverUrl, {token, user} = {}) => {
  const client = axios.create({
    baseURL: serverUrl,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    proxy: false,
  });
  client.interceptors.response.use(unwrapResponse, describeFailure);

  const upload = ({name, mimeType, buffer}) => {
    const formData = new FormData();
    formData.append('file', new Blob([buffer], {type: mimeType}), name);
    return client.post('/files', formData);
  };

  return {
    token,
    user,
    get: client.get,
    post: client.post,
    put: client.put,
    patch: client.patch,
    delete: client.delete,
    upload,
  };
};

/** Drives the server's dev entry for the seed, the preview and the tests. */
export const createDevServerClient = url => {
  const visitor = createAccount(url);

  const listMail = to => visitor.get('/dev/mail', {params: {to}});

  const getSignInCode = async email => {
    const messages = await listMail(email);
    return messages.find(message => message.code)?.code;
  };

  const signIn = async (email, profile) => {
    await visitor.post('/auth/code', {email});
    const code = await getSignInCode(email);
    const session = await visitor.post('/auth/verify', {email, code});
    const account = createAccount(url, session);
    if (profile) {
      account.user = await account.patch('/me', profile);
    }
    return account;
  };

  const setClockOffset = offsetSeconds =>
    visitor.put('/dev/clock', {offsetSeconds});

  return {url, visitor, listMail, getSignInCode, signIn, setClockOffset};
};
