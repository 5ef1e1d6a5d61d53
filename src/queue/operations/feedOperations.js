import {storeLike} from '../../api/itemCache';
import {likeItem, unlikeItem} from '../../api/items';

/** Its payload is `{item, liked}`; the Liked tab shows `item` until it is sent. */
export const LIKE_OPERATION = 'setLike';

export default [
  {
    type: LIKE_OPERATION,
    label: 'Like',
    icon: 'heart-outline',
    keepsLatestOnly: true,
    send: (client, {recordId, payload}) =>
      payload.liked ? likeItem(client, recordId) : unlikeItem(client, recordId),
    onSent: ({entry, queryClient}) => storeLike(queryClient, entry.payload),
  },
];
