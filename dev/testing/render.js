import {notifyManager} from '@tanstack/react-query';
import {act, render} from '@testing-library/react-native';
import {cloneElement} from 'react';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import App from '../../src/App';
import AppProviders from '../../src/AppProviders';
import RootNavigator from '../../src/navigation/RootNavigator';
import routes from '../../src/navigation/routes';
import {isTabRoute} from '../../src/navigation/tabs';
import {createTestDevice} from './testDevice';

export {createTestUser} from './accounts';

// Without insets from a parent, SafeAreaProvider waits for a native measurement.
const INSETS = {top: 47, right: 0, bottom: 34, left: 0};

// react-query notifies its observers from a timer, outside any test's `act`.
notifyManager.setNotifyFunction(notify => {
  act(() => {
    notify();
  });
});

const renderOnDevice = async (options, renderTree) => {
  const device = await createTestDevice(options);
  const {links} = device.services;
  const getInitialUrl = options.route
    ? async () => `riverpost:/${options.route}`
    : links.getInitialUrl;

  render(
    <SafeAreaInsetsContext value={INSETS}>
      {renderTree({...device.services, links: {...links, getInitialUrl}})}
    </SafeAreaInsetsContext>,
  );
  // Lets the runtime read storage and the navigator mount.
  await act(async () => {});
  return device;
};

/**
 * Starts the whole app, opened by a link to `options.route` if that is given.
 * The other options are those of `createTestDevice`.
 *
 * @returns {Promise<{services: object, server: object, controls?: object}>}
 */
export const renderApp = (options = {}) =>
  renderOnDevice(options, services => <App services={services} />);

/**
 * Renders `element` as the only tab, with the `navigation` and `route` props
 * of a screen. The app's stack routes stay reachable.
 */
export const renderScreen = (element, {params, ...options} = {}) => {
  const TestScreen = ({navigation, route}) =>
    cloneElement(element, {navigation, route, ...element.props});
  const testRoutes = [
    {
      name: 'Feed',
      component: TestScreen,
      access: 'visitor',
      initialParams: params,
    },
    ...routes.filter(route => !isTabRoute(route)),
  ];

  return renderOnDevice(options, services => (
    <AppProviders services={services}>
      <RootNavigator routes={testRoutes} />
    </AppProviders>
  ));
};
