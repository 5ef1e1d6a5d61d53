import AppProviders from './AppProviders';
import RootNavigator from './navigation/RootNavigator';
import routes from './navigation/routes';
import SignOutToast from './screens/account/SignOutToast';
import FormsPrefetcher from './screens/forms/FormsPrefetcher';
import PushReceiver from './screens/inbox/PushReceiver';

const App = ({services}) => (
  <AppProviders services={services}>
    <RootNavigator routes={routes}>
      <FormsPrefetcher />
      <PushReceiver />
      <SignOutToast />
    </RootNavigator>
  </AppProviders>
);

export default App;
