import {getStateFromPath, StackActions} from '@react-navigation/native';
import {isTabRoute} from './tabs';

const URL_PREFIX_PATTERN = /^(riverpost:)?\/*/i;

// Any app or web page can send a link, and screens put its parameters into
// request paths, so only identifiers are accepted.
const PARAMETER_PATTERN = /^[\w-]+$/;

const isValidParameter = value =>
  typeof value === 'string' && PARAMETER_PATTERN.test(value);

const createLinkingConfig = routes => ({
  screens: Object.fromEntries(
    routes.filter(({path}) => path).map(({name, path}) => [name, path]),
  ),
});

/**
 * Resolves a notification's route or a riverpost:// URL.
 *
 * @returns {?{name: string, params?: object}} Null for a link without a path,
 *   which only opens the app.
 */
export const resolveLink = (link, routes) => {
  const path = link.replace(URL_PREFIX_PATTERN, '');
  if (path === '') {
    return null;
  }
  const target = getStateFromPath(path, createLinkingConfig(routes))?.routes[0];
  return target && Object.values(target.params ?? {}).every(isValidParameter)
    ? {name: target.name, params: target.params}
    : {name: 'NotFound'};
};

/** Compares the link's parameters only, since a screen may have been given more. */
export const isSameRoute = (target, currentRoute) =>
  target.name === currentRoute?.name &&
  Object.entries(target.params ?? {}).every(
    ([name, value]) => currentRoute.params?.[name] === value,
  );

/**
 * Returns the action that shows `target`. `navigate` would reuse a screen of
 * the same name that shows another record, with whatever was typed into it.
 */
export const createLinkAction = target =>
  isTabRoute(target)
    ? StackActions.popTo('Tabs', {screen: target.name, params: target.params})
    : StackActions.push(target.name, target.params);
