import AppProviders from './AppProviders';
import RootNavigator from './navigation/RootNavigator';
import routes from './navigation/routes';

const App = ({services}) => (
  <AppProviders services={services}>
    <RootNavigator routes={routes} />
  </AppProviders>
);

export default App;
