import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useRuntime} from '../context/RuntimeContext';
import {useTheme} from '../context/ThemeContext';
import {usePreferences} from '../hooks/usePreferences';
import {useSession} from '../hooks/useSession';
import NotFoundScreen from '../screens/fallback/NotFoundScreen';
import {createNavigationTheme} from './navigationTheme';
import {IsRouteOpenContext} from './OpenRouteContext';
import TabNavigator from './TabNavigator';
import {isTabRoute} from './tabs';
import {useLinkNavigation} from './useLinkNavigation';
import {withAccessGate} from './withAccessGate';

const Stack = createStackNavigator();

// The tabs are always at the bottom of the stack, so every screen can go back,
// and the feed loads behind the welcome screen.
const useInitialState = () => {
  const hasSessionExpired = useRuntime().sessionEndReason === 'expired';
  const {hasSeenWelcome} = usePreferences();
  const {isSignedIn} = useSession();
  const opensSignIn = !isSignedIn && (hasSessionExpired || !hasSeenWelcome);

  return {routes: [{name: 'Tabs'}, ...(opensSignIn ? [{name: 'SignIn'}] : [])]};
};

/** Renders `routes` behind their access gates, and `children` above them all. */
const RootNavigator = ({routes, children}) => {
  const theme = useTheme();
  const navigationRef = useNavigationContainerRef();
  const initialState = useInitialState();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const gatedRoutes = useMemo(
    () => routes.map(route => ({...route, component: withAccessGate(route)})),
    [routes],
  );

  const isRouteOpen = useLinkNavigation({navigationRef, routes, isReady});

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={initialState}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(theme.isReducedMotion && {animation: 'none'}),
        }}>
        <Stack.Screen name="Tabs">
          {() => <TabNavigator routes={gatedRoutes} />}
        </Stack.Screen>
        {gatedRoutes
          .filter(route => !isTabRoute(route))
          .map(({name, component, initialParams, options}) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              initialParams={initialParams}
              options={options}
            />
          ))}
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
      <IsRouteOpenContext value={isRouteOpen}>{children}</IsRouteOpenContext>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1},
});

export default RootNavigator;
