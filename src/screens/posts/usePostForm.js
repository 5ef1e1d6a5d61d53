import {useLocalDraftForm} from '../../hooks/useLocalDraftForm';
import {
  createPostValues,
  hasSameContent,
  convertToPostValues,
} from './postValues';

/** Returns the autosaved form of `item`, or of a new post without it. */
export const usePostForm = ({item, isEmergency}) =>
  useLocalDraftForm({
    // A new alert has its own local draft, so it never opens on an unfinished post.
    storageName: `postDraft/${item?.id ?? (isEmergency ? 'emergency' : 'new')}`,
    createValues: () =>
      item ? convertToPostValues(item) : createPostValues({isEmergency}),
    updatedAt: item?.updatedAt,
    hasSameContent,
  });
