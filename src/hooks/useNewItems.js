import {milliseconds} from 'date-fns/milliseconds';
import {useCallback} from 'react';
import {usePersistedValue} from './usePersistedValue';

const MAX_NEW_AGE_MS = milliseconds({days: 7});
const MAX_OPENED_ID_COUNT = 500;
const NO_IDS = [];

/** An item is new to the current user until they open it, for at most a week. */
export const useNewItems = () => {
  const [openedIds, setOpenedIds] = usePersistedValue('openedItemIds', NO_IDS);

  const isNewItem = (item, now) =>
    now - Date.parse(item.publishAt) < MAX_NEW_AGE_MS &&
    !openedIds.includes(item.id);

  const markItemOpened = useCallback(
    itemId =>
      setOpenedIds(ids =>
        ids.includes(itemId)
          ? ids
          : [itemId, ...ids].slice(0, MAX_OPENED_ID_COUNT),
      ),
    [setOpenedIds],
  );

  return {isNewItem, markItemOpened};
};
