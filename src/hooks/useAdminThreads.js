import {useQueryClient} from '@tanstack/react-query';
import {
  createAdminThread,
  decideApproval,
  getAdminThread,
  listAdminThreads,
  markAdminThreadRead,
} from '../api/adminThreads';
import {getAdminThreadKey, updatePages} from '../api/threadCache';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery} from './usePagedQuery';
import {useThread} from './useThread';

const AFFECTED_RESOURCES = ['adminThreads', 'adminSummary'];

export const useAdminThreads = () =>
  usePagedQuery({
    queryKey: ['adminThreads', 'list'],
    fetchPage: listAdminThreads,
  });

export const useAdminThread = threadId =>
  useThread(threadId, {
    getKey: getAdminThreadKey,
    getThread: getAdminThread,
    markRead: markAdminThreadRead,
  });

export const useCreateAdminThread = options =>
  useApiMutation({
    mutationFn: createAdminThread,
    invalidates: AFFECTED_RESOURCES,
    ...options,
  });

export const useDecideApproval = () => {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: decideApproval,
    invalidates: AFFECTED_RESOURCES,
    onSuccess: decided =>
      updatePages(queryClient, getAdminThreadKey(decided.threadId), page => ({
        ...page,
        // The refetch brings the next waiting request, if there is one.
        thread: {...page.thread, oldestWaitingApproval: undefined},
        items: page.items.map(item =>
          item.id === decided.id ? decided : item,
        ),
      })),
  });
};
