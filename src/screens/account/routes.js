import {useFailedEntryCount} from '../../hooks/useOfflineQueue';
import MoreScreen from './MoreScreen';
import AppSettingsScreen from './settings/AppSettingsScreen';
import SignInScreen from './signIn/SignInScreen';
import WaitingToSendScreen from './WaitingToSendScreen';

/** @type {import('../../navigation/routes').Route[]} */
export default [
  {
    name: 'More',
    component: MoreScreen,
    path: 'more',
    access: 'visitor',
    useBadgeCount: useFailedEntryCount,
  },
  {name: 'SignIn', component: SignInScreen, path: 'sign-in', access: 'visitor'},
  {
    name: 'Settings',
    component: AppSettingsScreen,
    path: 'settings',
    access: 'visitor',
  },
  {
    name: 'WaitingToSend',
    component: WaitingToSendScreen,
    path: 'waiting-to-send',
    access: 'member',
    title: 'Waiting to send',
    signInMessage: 'Anything you haven’t sent yet goes out once you sign in.',
  },
];
