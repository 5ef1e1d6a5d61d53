import Screen from '../components/Screen';
import AccessErrorState from '../components/states/AccessErrorState';
import {useSession} from '../hooks/useSession';
import SignInRequiredScreen from '../screens/fallback/SignInRequiredScreen';
import {isTabRoute} from './tabs';

/**
 * Returns a screen that renders `route.component` if the user has
 * `route.access`, and otherwise explains why not. A denied route stays in the
 * stack, so a link continues to its target after sign-in. The server enforces
 * the same rights on every request.
 *
 * @param {import('./routes').Route} route
 */
export const withAccessGate = route => {
  const {component: Component, access, title, signInMessage} = route;

  const AccessGate = screenProps => {
    const {isSignedIn, isAdmin} = useSession();

    if (
      access === 'visitor' ||
      (access === 'member' && isSignedIn) ||
      isAdmin
    ) {
      return <Component {...screenProps} />;
    }
    if (!isSignedIn) {
      return (
        <SignInRequiredScreen
          title={title}
          message={signInMessage}
          isTab={isTabRoute(route)}
        />
      );
    }
    return (
      <Screen title="Admin" isScrollable>
        <AccessErrorState status={403} subject="page" />
      </Screen>
    );
  };

  return AccessGate;
};
