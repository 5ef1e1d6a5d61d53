import {useToast} from '../../../context/ToastContext';
import {useRecordEntries} from '../../../hooks/useOfflineQueue';
import {usePersistedValue} from '../../../hooks/usePersistedValue';
import {useEnqueue} from './useEnqueue';

const EMPTY_DRAFT = {text: ''};

export const useStoredDraft = threadId =>
  usePersistedValue(`messageDraft/${threadId}`, EMPTY_DRAFT);

/**
 * Keeps the next message of `thread` on the phone. `sendDraft(files)` makes it
 * the payload of a queue entry, and resolves with whether that was stored.
 */
export const useMessageDraft = (operationType, thread) => {
  const enqueue = useEnqueue();
  const showToast = useToast();
  const entries = useRecordEntries(operationType, thread.id);
  const [draft, setDraft] = useStoredDraft(thread.id);

  const updateDraft = changes =>
    setDraft(current => ({...current, ...changes}));

  const sendDraft = async files => {
    // A new entry would replace the failed one, and its text would be lost.
    if (entries.some(({status}) => status === 'failed')) {
      showToast('First retry or discard the message that wasn’t sent.', {
        tone: 'warning',
      });
      return false;
    }
    const queued = await enqueue({
      type: operationType,
      recordId: thread.id,
      title: thread.subject,
      payload: {...draft, text: draft.text.trim()},
      files,
    });
    if (queued) {
      setDraft(undefined);
    }
    return Boolean(queued);
  };

  return {draft, updateDraft, sendDraft};
};
