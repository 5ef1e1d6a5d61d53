import {useQuery} from '@tanstack/react-query';
import {createGroup, deleteGroup, listGroups, updateGroup} from '../api/groups';
import {useApiClient} from '../context/RuntimeContext';
import {useApiMutation} from './useApiMutation';

const AFFECTED_RESOURCES = ['groups', 'adminUsers', 'adminSummary', 'me'];

export const useGroups = () => {
  const client = useApiClient();
  return useQuery({queryKey: ['groups'], queryFn: () => listGroups(client)});
};

export const useCreateGroup = () =>
  useApiMutation({mutationFn: createGroup, invalidates: AFFECTED_RESOURCES});

export const useUpdateGroup = () =>
  useApiMutation({mutationFn: updateGroup, invalidates: AFFECTED_RESOURCES});

export const useDeleteGroup = () =>
  useApiMutation({mutationFn: deleteGroup, invalidates: AFFECTED_RESOURCES});
