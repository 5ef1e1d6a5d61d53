import accountRoutes from '../screens/account/routes';
import adminRoutes from '../screens/admin/routes';
import documentsRoutes from '../screens/documents/routes';
import emergencyRoutes from '../screens/emergency/routes';
import feedRoutes from '../screens/feed/routes';
import filesRoutes from '../screens/files/routes';
import formAdminRoutes from '../screens/formAdmin/routes';
import formsRoutes from '../screens/forms/routes';
import inboxRoutes from '../screens/inbox/routes';
import peopleRoutes from '../screens/people/routes';
import postsRoutes from '../screens/posts/routes';
import privacyRoutes from '../screens/privacy/routes';
import rosterRoutes from '../screens/roster/routes';
import supportRoutes from '../screens/support/routes';

/**
 * @typedef {object} Route
 * @property {string} name A name listed in `TABS` makes the route a tab.
 * @property {import('react').ComponentType} component
 * @property {'visitor' | 'member' | 'admin'} access The lowest role admitted.
 * @property {string} [path] The link path, such as `items/:itemId`.
 * @property {string} [title] The header title while access is denied.
 * @property {string} [signInMessage] Tells a visitor why to sign in.
 * @property {object} [initialParams] Defaults for the route's parameters.
 * @property {object} [options] Stack screen options.
 * @property {() => number} [useBadgeCount] A hook that gives a tab its count.
 */

/** @type {Route[]} */
export default [
  ...accountRoutes,
  ...adminRoutes,
  ...documentsRoutes,
  ...emergencyRoutes,
  ...feedRoutes,
  ...filesRoutes,
  ...formAdminRoutes,
  ...formsRoutes,
  ...inboxRoutes,
  ...peopleRoutes,
  ...postsRoutes,
  ...privacyRoutes,
  ...rosterRoutes,
  ...supportRoutes,
];
