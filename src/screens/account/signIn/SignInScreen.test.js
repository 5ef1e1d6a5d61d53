import {fireEventAsync, screen} from '@testing-library/react-native';
import {
  createFakeServer,
  createHttpError,
  failWith,
} from '../../../../dev/testing/fakeServer';
import {
  advanceSeconds,
  confirmDialog,
  enterCode,
  pressButton,
  requestCode,
  signInAs,
} from '../../../../dev/testing/interactions';
import {
  createTestUser,
  renderApp,
  renderScreen,
} from '../../../../dev/testing/render';
import Button from '../../../components/Button';
import {useRequireSignIn} from '../../../hooks/useRequireSignIn';

const mary = createTestUser();

const launchWithAccount = (user = mary) => {
  const server = createFakeServer();
  server.addUser(user);
  return renderApp({server, isFirstLaunch: true});
};

const findMoreTab = () => screen.findByRole('tab', {name: 'More'});

beforeEach(() => jest.useFakeTimers());

describe('first launch', () => {
  test('a visitor can continue without signing in', async () => {
    await renderApp({isFirstLaunch: true});

    await pressButton('Continue without signing in');

    expect(await findMoreTab()).toBeOnTheScreen();
  });

  test('a skipped welcome does not return after a restart', async () => {
    const {services} = await renderApp({isFirstLaunch: true});
    await pressButton('Continue without signing in');

    await screen.unmountAsync();
    await renderApp({services});

    expect(await findMoreTab()).toBeOnTheScreen();
  });

  test('someone who cannot sign in can call the office', async () => {
    const {controls} = await renderApp({isFirstLaunch: true});

    await pressButton(/Call 250-555-0142/);

    expect(controls.getState().openedUrls).toEqual(['tel:2505550142']);
  });
});

describe('email step', () => {
  test('an incomplete address is refused without a request', async () => {
    const {server} = await launchWithAccount();

    await requestCode('mary@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email/);
    expect(server.getRequests('POST /auth/code')).toHaveLength(0);
  });

  test('a mail failure is explained and the address is kept', async () => {
    const {server} = await launchWithAccount();
    server.on(
      'POST /auth/code',
      failWith(createHttpError(503, 'mail_unavailable')),
    );

    await requestCode(mary.email);

    expect(
      await screen.findByText(/couldn’t send the email/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(mary.email);
  });

  describe('after a 429', () => {
    beforeEach(async () => {
      const {server} = await launchWithAccount();
      server.on(
        'POST /auth/code',
        failWith(createHttpError(429, 'rate_limited', {retryAfterSeconds: 90})),
      );
      await requestCode(mary.email);
    });

    test('the wait counts down while the button is disabled', async () => {
      await advanceSeconds(45);

      expect(screen.getByText(/Try again in 45 seconds/)).toBeOnTheScreen();
      expect(screen.getByRole('button', {name: 'Send my code'})).toBeDisabled();
    });

    test('the button is enabled when the wait ends', async () => {
      await advanceSeconds(90);

      expect(screen.queryByText(/Too many tries/)).not.toBeOnTheScreen();
      expect(screen.getByRole('button', {name: 'Send my code'})).toBeEnabled();
    });

    test('a code from an earlier email can still be entered', async () => {
      await pressButton('I already have a code');
      await enterCode('004217');

      expect(await findMoreTab()).toBeOnTheScreen();
    });
  });
});

describe('code step', () => {
  test.each(['004217', ' 004 217 ', 'Valid for 10 minutes: 004217'])(
    'pasting %j sends the code 004217 once',
    async text => {
      const {server} = await launchWithAccount();
      await requestCode(` ${mary.email} `);

      await enterCode(text);

      expect(server.getRequests('POST /auth/verify')).toMatchObject([
        {body: {email: mary.email, code: '004217'}},
      ]);
    },
  );

  test('the token is stored in the keychain only', async () => {
    const {services} = await launchWithAccount();

    await signInAs(mary);

    const token = await services.secureStorage.getItem('sessionToken');
    const keys = await services.storage.getAllKeys();
    const values = await Promise.all(
      keys.map(key => services.storage.getItem(key)),
    );
    expect(token).toBe(`token-${mary.id}`);
    expect(values.join()).not.toContain(token);
  });

  test('a wrong code is explained', async () => {
    await launchWithAccount();
    await requestCode(mary.email);

    await enterCode('999999');

    expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
  });

  test('a new code can be requested after 30 seconds', async () => {
    const {server} = await launchWithAccount();
    await requestCode(mary.email);
    expect(
      screen.getByRole('button', {name: /Send a new code/}),
    ).toBeDisabled();

    await advanceSeconds(30);
    await pressButton('Send a new code');

    expect(server.getRequests('POST /auth/code')).toHaveLength(2);
  });

  test('returning to the email step keeps the address', async () => {
    await launchWithAccount();
    await requestCode(mary.email);

    await pressButton('Use a different email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(mary.email);
  });
});

describe('a restart after requesting a code', () => {
  let device;

  const restartApp = async () => {
    await screen.unmountAsync();
    await renderApp({services: device.services, server: device.server});
  };

  beforeEach(async () => {
    device = await launchWithAccount();
    await requestCode(mary.email);
  });

  test('accepts that code', async () => {
    await restartApp();

    await enterCode('004217');

    expect(await findMoreTab()).toBeOnTheScreen();
  });

  test('starts with an empty address once the code has expired', async () => {
    jest.setSystemTime(Date.now() + 10 * 60_000);

    await restartApp();

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('');
  });
});

test('after a sign-out, sign-in starts with an empty address', async () => {
  await launchWithAccount();
  await signInAs(mary);
  await fireEventAsync.press(await findMoreTab());
  await pressButton('Sign out');
  await confirmDialog('Sign out');
  await screen.findByText('You’re signed out');

  await pressButton('Sign in');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('');
});

describe('name step', () => {
  const newUser = createTestUser({displayName: ''});

  test('a new account saves a name and continues', async () => {
    const {server} = await launchWithAccount(newUser);
    await signInAs(newUser);

    await fireEventAsync.changeText(
      await screen.findByLabelText('Name'),
      'ᒣᕆ Joe ',
    );
    await pressButton('Continue');

    expect(await findMoreTab()).toBeOnTheScreen();
    expect(server.getRequests('PATCH /me')[0].body).toEqual({
      displayName: 'ᒣᕆ Joe',
    });
  });

  test('the name can be skipped', async () => {
    await launchWithAccount(newUser);
    await signInAs(newUser);

    await pressButton('Skip for now');

    expect(await findMoreTab()).toBeOnTheScreen();
  });
});

describe('a member action by a visitor', () => {
  const MemberAction = ({onRun}) => {
    const requireSignIn = useRequireSignIn();
    return (
      <Button
        label="Like"
        onPress={() => requireSignIn(onRun, 'Sign in to like.')}
      />
    );
  };

  const startMemberAction = async () => {
    const handleRun = jest.fn();
    const {server} = await renderScreen(<MemberAction onRun={handleRun} />);
    server.addUser(mary);
    await pressButton('Like');
    return handleRun;
  };

  test('opens sign-in with its reason', async () => {
    await startMemberAction();

    expect(await screen.findByText('Sign in to like.')).toBeOnTheScreen();
  });

  test('continues on the same screen after sign-in', async () => {
    const handleRun = await startMemberAction();

    await signInAs(mary);

    expect(await screen.findByRole('button', {name: 'Like'})).toBeOnTheScreen();
    expect(handleRun).toHaveBeenCalledTimes(1);
  });

  test('is dropped when sign-in is skipped', async () => {
    const handleRun = await startMemberAction();

    await pressButton('Continue without signing in');

    expect(await screen.findByRole('button', {name: 'Like'})).toBeOnTheScreen();
    expect(handleRun).not.toHaveBeenCalled();
  });
});
