import {useEffect, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {usePersistedValue} from '../../hooks/usePersistedValue';
import {createPostValues, hasSameContent, toPostValues} from './postValues';

/**
 * Returns the form of `item`, or of a new post, and saves each change on the
 * phone. A new alert has its own local draft, so it never opens on other work.
 */
export const usePostForm = ({item, isEmergency}) => {
  const draftName = item?.id ?? (isEmergency ? 'emergency' : 'new');
  const [localDraft, setLocalDraft] = usePersistedValue(
    `postDraft/${draftName}`,
  );
  const [initialState] = useState(() => ({
    values: item ? toPostValues(item) : createPostValues({isEmergency}),
    itemUpdatedAt: localDraft?.itemUpdatedAt ?? item?.updatedAt,
    isRestored: Boolean(localDraft),
  }));
  const form = useForm({
    defaultValues: localDraft?.values ?? initialState.values,
  });
  const {subscribe} = form;
  const unsubscribeRef = useRef(null);

  useEffect(() => {
    unsubscribeRef.current = subscribe({
      formState: {values: true},
      callback: ({values}) =>
        setLocalDraft(
          hasSameContent(values, initialState.values)
            ? undefined
            : {values, itemUpdatedAt: initialState.itemUpdatedAt},
        ),
    });
    return unsubscribeRef.current;
  }, [subscribe, setLocalDraft, initialState]);

  // Unsubscribes, because a field's blur while the screen closes would save the draft again.
  const discardLocalDraft = () => {
    unsubscribeRef.current();
    setLocalDraft(undefined);
  };

  return {
    form,
    hasLocalDraft: Boolean(localDraft),
    isRestored: initialState.isRestored,
    isOutdated: initialState.itemUpdatedAt !== item?.updatedAt,
    discardLocalDraft,
  };
};
