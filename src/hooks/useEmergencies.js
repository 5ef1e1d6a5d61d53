import {useQuery, useQueryClient} from '@tanstack/react-query';
import {
  listRespondents,
  recordCheckIn,
  sendCheckInReminder,
} from '../api/checkIns';
import {
  getEmergency,
  listEmergencies,
  postEmergencyUpdate,
} from '../api/emergencies';
import {useApiClient} from '../context/RuntimeContext';
import {useApiMutation} from './useApiMutation';
import {useIdempotencyKey} from './useIdempotencyKey';
import {usePagedQuery} from './usePagedQuery';

const ADMIN_RESOURCES = ['emergencies', 'adminSummary'];

const getDetailKey = itemId => ['emergencies', 'detail', itemId];

export const useEmergencies = () =>
  usePagedQuery({
    queryKey: ['emergencies', 'list'],
    fetchPage: listEmergencies,
  });

export const useEmergency = itemId => {
  const client = useApiClient();
  return useQuery({
    queryKey: getDetailKey(itemId),
    queryFn: () => getEmergency(client, itemId),
  });
};

/** Takes `{itemId, kind, text, expiresAt?, notify}`. A retry notifies once. */
export const usePostEmergencyUpdate = () => {
  const queryClient = useQueryClient();
  const getIdempotencyKey = useIdempotencyKey();
  return useApiMutation({
    mutationFn: (client, update) =>
      postEmergencyUpdate(client, update, getIdempotencyKey(update)),
    onSuccess: emergency =>
      queryClient.setQueryData(getDetailKey(emergency.id), emergency),
    invalidates: [...ADMIN_RESOURCES, 'feed', 'item'],
  });
};

/** `filter` is `{status?, query?}`. */
export const useRespondents = (itemId, filter) =>
  usePagedQuery({
    queryKey: ['emergencies', 'respondents', itemId, filter],
    fetchPage: (client, cursor) =>
      listRespondents(client, itemId, {...filter, cursor}),
  });

/** Takes `{itemId, userId, status, note}`. */
export const useRecordCheckIn = () =>
  useApiMutation({mutationFn: recordCheckIn, invalidates: ADMIN_RESOURCES});

/** Takes the item's id. */
export const useSendCheckInReminder = () =>
  useApiMutation({
    mutationFn: sendCheckInReminder,
    invalidates: ['emergencies'],
  });
