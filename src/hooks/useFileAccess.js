import {useApiClient} from '../context/RuntimeContext';
import {useServices} from '../context/ServicesContext';
import {useSession} from './useSession';

/** Returns what the functions in src/files need to act for the current user. */
export const useFileAccess = () => {
  const services = useServices();
  const client = useApiClient();
  const {user, token} = useSession();
  return {services, client, token, userId: user?.id ?? null};
};
