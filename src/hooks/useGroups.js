import {useQuery} from '@tanstack/react-query';
import {
  addGroupMembers,
  createGroup,
  deleteGroup,
  listGroups,
  removeGroupMember,
  updateGroup,
} from '../api/groups';
import {useApiClient} from '../context/RuntimeContext';
import {PEOPLE_RESOURCES} from './useAdminUsers';
import {useApiMutation} from './useApiMutation';

export const useGroups = () => {
  const client = useApiClient();
  return useQuery({queryKey: ['groups'], queryFn: () => listGroups(client)});
};

export const useCreateGroup = () =>
  useApiMutation({mutationFn: createGroup, invalidates: PEOPLE_RESOURCES});

export const useUpdateGroup = () =>
  useApiMutation({mutationFn: updateGroup, invalidates: PEOPLE_RESOURCES});

export const useDeleteGroup = () =>
  useApiMutation({mutationFn: deleteGroup, invalidates: PEOPLE_RESOURCES});

export const useAddGroupMembers = () =>
  useApiMutation({mutationFn: addGroupMembers, invalidates: PEOPLE_RESOURCES});

export const useRemoveGroupMember = () =>
  useApiMutation({
    mutationFn: removeGroupMember,
    invalidates: PEOPLE_RESOURCES,
  });
