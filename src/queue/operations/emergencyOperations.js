import {answerCheckIn, getOwnCheckInKey} from '../../api/checkIns';

/** Its record is the item, and its payload is a CheckInInput. */
export const CHECK_IN_OPERATION = 'answerCheckIn';

/** @type {import('.').QueueOperation[]} */
export default [
  {
    type: CHECK_IN_OPERATION,
    label: 'Check-in',
    icon: 'account-check-outline',
    keepsLatestOnly: true,
    invalidates: ['checkIns'],
    send: (client, {recordId, payload}) =>
      answerCheckIn(client, recordId, payload),
    onSent: async ({entry, result, queryClient}) => {
      const queryKey = getOwnCheckInKey(entry.recordId);
      // A response that is still in flight may have been read before the answer.
      await queryClient.cancelQueries({queryKey});
      queryClient.setQueryData(queryKey, result);
    },
  },
];
