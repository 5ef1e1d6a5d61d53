import {useEffect, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {usePersistedValue} from './usePersistedValue';

/**
 * Returns a form that saves each change on the phone, and starts from that
 * local draft when it next mounts. `discardLocalDraft` also ends the saving:
 * leave the screen or remount it afterwards.
 *
 * @param {object} options
 * @param {string} options.storageName
 * @param {() => object} options.createValues Returns the values without local changes.
 * @param {string} [options.updatedAt] The server record's, if there is one.
 * @param {(values: object, otherValues: object) => boolean} options.hasSameContent
 */
export const useLocalDraftForm = ({
  storageName,
  createValues,
  updatedAt,
  hasSameContent,
}) => {
  const [localDraft, setLocalDraft] = usePersistedValue(storageName);
  const [{baseValues, baseUpdatedAt, isRestored}] = useState(() => ({
    baseValues: createValues(),
    baseUpdatedAt: localDraft?.baseUpdatedAt ?? updatedAt,
    isRestored: Boolean(localDraft),
  }));
  const form = useForm({defaultValues: localDraft?.values ?? baseValues});
  const {subscribe} = form;
  const unsubscribeRef = useRef(null);

  useEffect(() => {
    unsubscribeRef.current = subscribe({
      formState: {values: true},
      callback: ({values}) =>
        setLocalDraft(
          hasSameContent(values, baseValues)
            ? undefined
            : {values, baseUpdatedAt},
        ),
    });
    return unsubscribeRef.current;
  }, [subscribe, setLocalDraft, hasSameContent, baseValues, baseUpdatedAt]);

  // Unsubscribes, because a field's blur while the screen closes would save the draft again.
  const discardLocalDraft = () => {
    unsubscribeRef.current();
    setLocalDraft(undefined);
  };

  return {
    form,
    hasLocalDraft: Boolean(localDraft),
    isRestored,
    isOutdated: baseUpdatedAt !== updatedAt,
    baseUpdatedAt,
    discardLocalDraft,
  };
};
