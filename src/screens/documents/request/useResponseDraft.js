import {useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useLocalDraftForm} from '../../../hooks/useLocalDraftForm';
import {useQueueEntry} from '../../../hooks/useOfflineQueue';
import {DOCUMENT_RESPONSE_OPERATION} from '../../../queue/operations/documentsOperations';

/**
 * Holds a rejection or a correction, starting from a refused one, if any. The
 * field `textName` is stored on the phone, because Android can end the process
 * while the camera is open.
 */
export const useResponseDraft = ({requestId, state, textName}) => {
  const entry = useQueueEntry(DOCUMENT_RESPONSE_OPERATION, requestId);
  const editedEntry = entry?.payload.state === state ? entry : undefined;
  const [initialPhoto] = useState(editedEntry?.files.photo ?? null);
  const [localPhoto, setLocalPhoto] = useState(initialPhoto);
  const {form, hasLocalDraft, discardLocalDraft} = useLocalDraftForm({
    storageName: `documentResponse/${requestId}/${state}`,
    createValues: () => ({[textName]: editedEntry?.payload[textName] ?? ''}),
    hasSameContent: shallowEqual,
  });

  return {
    form,
    response: {state, localPhoto, ...form.getValues()},
    hasUnsavedChanges: hasLocalDraft || localPhoto !== initialPhoto,
    setLocalPhoto,
    discardLocalDraft,
  };
};
