import {AppRegistry} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {name as appName} from '../../app.json';
import registerApp from '../../src/registerApp';
import createBrowserServices from '../fakes/browser/createBrowserServices';
import {seedDevice} from '../testing/seedDevice';
import {parsePhoneUrl} from './phoneUrl';

const AIRPLANE_MODE_KEY = 'preview/isAirplaneMode';

const persistAirplaneMode = controls => {
  controls.setOnline(sessionStorage.getItem(AIRPLANE_MODE_KEY) !== 'true');
  controls.subscribe(() =>
    sessionStorage.setItem(AIRPLANE_MODE_KEY, !controls.getState().isOnline),
  );
};

const startApp = async () => {
  const {serverUrl, startState} = parsePhoneUrl(location);
  // Without the start state in the URL, a reload behaves as an app restart.
  history.replaceState(null, '', location.search);

  const {services, controls} = await createBrowserServices({
    config: {serverUrl},
    initialUrl: startState?.route ? `riverpost:/${startState.route}` : null,
  });
  persistAirplaneMode(controls);
  if (startState?.isOffline) {
    controls.setOnline(false);
  }
  if (startState && !startState.isFirstLaunch) {
    await seedDevice(services, startState);
    controls.setPermission('notifications', 'granted');
  }

  window.previewControls = controls;
  parent.dispatchEvent(new CustomEvent('phonestart', {detail: controls}));

  // Detaches inactive tabs, which is the default on a phone only.
  enableScreens();
  registerApp(services);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
  });
};

startApp();
