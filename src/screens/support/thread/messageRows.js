import {getEntryContent} from '../../../queue/operations/supportOperations';
import {formatClockTime, formatDateOnly} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';

/**
 * A message of the server or of the offline queue, with what a thread shows about it.
 *
 * @typedef {object} MessageRow
 * @property {boolean} isOwn
 * @property {string} caption Its author and time, or why it is not sent yet.
 * @property {boolean} [isFirstOfDay]
 * @property {import('../../../store/offlineQueueSlice').QueueEntry} [entry] Set until it is sent.
 */

const getUnsentCaption = ({status}, isOnline) =>
  ({
    queued: isOnline ? 'Waiting to send' : 'Will send when online',
    sending: 'Sending…',
    failed: '',
  })[status];

/**
 * @param {object} options
 * @param {object[]} options.messages Newest first.
 * @param {object[]} options.entries The thread's queue entries, oldest first.
 * @returns {MessageRow[]} Newest first.
 */
export const buildMessageRows = ({
  messages,
  entries,
  userId,
  defaultAuthorName,
  isOnline,
}) => {
  const unsentRows = entries
    .filter(entry => !messages.some(({id}) => id === entry.id))
    .map(entry => ({
      ...getEntryContent(entry),
      id: entry.id,
      isOwn: true,
      caption: getUnsentCaption(entry, isOnline),
      entry,
    }));

  const sentRows = messages.map((message, index) => {
    const olderMessage = messages[index + 1];
    const isOwn = message.authorId === userId;
    const authorName = message.authorName ?? defaultAuthorName;
    return {
      ...message,
      isOwn,
      caption: joinDetails(
        !isOwn && authorName,
        formatClockTime(message.createdAt),
      ),
      isFirstOfDay:
        !olderMessage ||
        formatDateOnly(olderMessage.createdAt) !==
          formatDateOnly(message.createdAt),
    };
  });

  return [...unsentRows.reverse(), ...sentRows];
};
