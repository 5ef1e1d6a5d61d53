import {QueryObserver} from '@tanstack/react-query';
import {getProfile} from '../api/account';
import {userUpdated} from '../store/sessionSlice';
import {runBestEffort} from '../utils/bestEffort';
import {saveSessionUser} from './sessionStorage';

export const PROFILE_QUERY_KEY = ['me'];

/**
 * Copies each change of the `me` query (name, role, groups) into the session,
 * until the returned function is called.
 */
export const startProfileSync = ({services, store, queryClient, apiClient}) => {
  const observer = new QueryObserver(queryClient, {
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => getProfile(apiClient),
    notifyOnChangeProps: ['data'],
  });

  return observer.subscribe(({data: user}) => {
    if (user) {
      store.dispatch(userUpdated(user));
      runBestEffort(() => saveSessionUser(services, user));
    }
  });
};
