import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import App from './App';
import {displayMissedPushes} from './notifications/missedPushes';

/**
 * Registers everything that the operating system can start. It runs outside
 * React, because Android's background launch mounts no component.
 */
const registerApp = services => {
  const Root = () => <App services={services} />;
  AppRegistry.registerComponent(appName, () => Root);
  services.backgroundFetch.registerTask(() => displayMissedPushes(services));
};

export default registerApp;
