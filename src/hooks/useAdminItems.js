import {useQuery} from '@tanstack/react-query';
import uuid from 'react-native-uuid';
import {
  archiveItem,
  createItem,
  deleteItem,
  getAdminItem,
  getRecipientCount,
  listAdminItems,
  restoreItem,
  updateItem,
} from '../api/adminItems';
import {useApiClient} from '../context/RuntimeContext';
import {useApiMutation} from './useApiMutation';
import {useIdempotencyKey} from './useIdempotencyKey';
import {usePagedQuery} from './usePagedQuery';

const AFFECTED_RESOURCES = [
  'adminItems',
  'adminSummary',
  'emergencies',
  'feed',
  'item',
  'likes',
];

export const useAdminItems = ({status, query}) =>
  usePagedQuery({
    queryKey: ['adminItems', 'list', status, query],
    fetchPage: (client, cursor) =>
      listAdminItems(client, {status, query, cursor}),
  });

export const useAdminItem = itemId => {
  const client = useApiClient();
  return useQuery({
    queryKey: ['adminItems', 'detail', itemId],
    queryFn: () => getAdminItem(client, itemId),
    enabled: Boolean(itemId),
    // The editor copies the item once, so it must not start from a cached version.
    gcTime: 0,
  });
};

export const useRecipientCount = ({audience, groupIds}) => {
  const client = useApiClient();
  return useQuery({
    queryKey: ['adminUsers', 'recipientCount', audience, groupIds],
    queryFn: () => getRecipientCount(client, {audience, groupIds}),
  });
};

const createOrUpdateItem = async (client, input) => {
  try {
    return await createItem(client, input, input.id);
  } catch (error) {
    if (error.code !== 'idempotency_key_reused') {
      throw error;
    }
    // An earlier attempt with other content succeeded, but its response was lost.
    return updateItem(client, input, uuid.v4());
  }
};

/** `input.id` is client-generated and is also the idempotency key, so retries never post twice. */
export const useCreateItem = () =>
  useApiMutation({
    mutationFn: createOrUpdateItem,
    invalidates: AFFECTED_RESOURCES,
  });

/** A retry with the same input reuses its idempotency key, so `notifyAgain` notifies once. */
export const useUpdateItem = () => {
  const getIdempotencyKey = useIdempotencyKey();
  return useApiMutation({
    mutationFn: (client, input) =>
      updateItem(client, input, getIdempotencyKey(input)),
    invalidates: AFFECTED_RESOURCES,
  });
};

export const useArchiveItem = () =>
  useApiMutation({mutationFn: archiveItem, invalidates: AFFECTED_RESOURCES});

export const useRestoreItem = () =>
  useApiMutation({mutationFn: restoreItem, invalidates: AFFECTED_RESOURCES});

export const useDeleteItem = () =>
  useApiMutation({mutationFn: deleteItem, invalidates: AFFECTED_RESOURCES});
