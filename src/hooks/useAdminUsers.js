import {useQuery, useQueryClient} from '@tanstack/react-query';
import {
  createUser,
  getUser,
  listUsers,
  revokeUserSessions,
  updateUser,
} from '../api/adminUsers';
import {useApiClient} from '../context/RuntimeContext';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery} from './usePagedQuery';

/** What a change to an account or a group makes stale. Admins can change their own account. */
export const PEOPLE_RESOURCES = ['adminUsers', 'groups', 'adminSummary', 'me'];

const getDetailKey = userId => ['adminUsers', 'detail', userId];

export const useUsers = (filter, options) =>
  usePagedQuery({
    queryKey: ['adminUsers', 'list', filter],
    fetchPage: (client, cursor) => listUsers(client, {...filter, cursor}),
    ...options,
  });

export const useUser = (userId, options) => {
  const client = useApiClient();
  return useQuery({
    queryKey: getDetailKey(userId),
    queryFn: () => getUser(client, userId),
    ...options,
  });
};

const useUserMutation = mutationFn => {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    invalidates: PEOPLE_RESOURCES,
    onSuccess: user => queryClient.setQueryData(getDetailKey(user.id), user),
  });
};

export const useCreateUser = () => useUserMutation(createUser);

export const useUpdateUser = userId =>
  useUserMutation((client, changes) => updateUser(client, userId, changes));

export const useRevokeUserSessions = () =>
  useApiMutation({mutationFn: revokeUserSessions});
