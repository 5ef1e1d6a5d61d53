import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {useSelector, useStore} from 'react-redux';
import {listDrafts, listObsoleteDrafts} from '../drafts/draftList';
import {draftRemoved, selectDrafts} from '../store/draftsSlice';
import {useSentSubmissions, useServerDrafts} from './useSubmissions';

/** Returns the drafts of this phone and of the account, latest change first. */
export const useDrafts = () => {
  const localDrafts = useSelector(selectDrafts);
  const serverDrafts = useServerDrafts().data?.items;

  return useMemo(
    () => listDrafts(localDrafts, serverDrafts),
    [localDrafts, serverDrafts],
  );
};

/**
 * Removes local copies that another device has continued, sent or deleted. It
 * runs only while the calling tab has the focus, so never beneath an editor.
 */
export const useObsoleteDraftRemoval = () => {
  const store = useStore();
  const serverDrafts = useServerDrafts().data;
  const sentSubmissions = useSentSubmissions().items;

  useFocusEffect(
    useCallback(() => {
      if (serverDrafts) {
        const localDrafts = selectDrafts(store.getState());
        listObsoleteDrafts(localDrafts, serverDrafts, sentSubmissions).forEach(
          ({id}) => store.dispatch(draftRemoved(id)),
        );
      }
    }, [store, serverDrafts, sentSubmissions]),
  );
};
