import {useOfflineQueue, useQueueEntries} from '../../../hooks/useOfflineQueue';
import {getEntryContent} from '../../../queue/operations/supportOperations';
import {useStoredDraft} from '../thread/useMessageDraft';

/**
 * Joins what the server has not received for `recordId`: a refused new ticket,
 * or the queued replies and the draft of a ticket that was closed meanwhile.
 * `content` is `{text, imagePath}`, or null if there is nothing.
 */
export const useUnsentContent = recordId => {
  const queue = useOfflineQueue();
  const entries = useQueueEntries().filter(
    entry => entry.recordId === recordId,
  );
  const [draft, setDraft] = useStoredDraft(recordId);
  const parts = [...entries.map(getEntryContent), draft];
  const text = parts
    .map(part => part.text)
    .join('\n\n')
    .trim();
  const imagePath = parts.find(part => part.imagePath)?.imagePath;

  const discardContent = async () => {
    setDraft(undefined);
    // Newest first, because discarding a failed entry starts the next one.
    for (const entry of [...entries].reverse()) {
      await queue.discard(entry.id);
    }
  };

  return {
    content: text || imagePath ? {text, imagePath} : null,
    discardContent,
  };
};
