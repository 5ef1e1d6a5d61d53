import {formatDateTime, formatDayAndTime} from '../../utils/dates';
import {hasBeenPublished} from './postValues';

/** Returns when a post was edited, will go out or went out. */
export const formatPostTime = ({status, publishAt, updatedAt}) => {
  switch (status) {
    case 'draft':
      return `Edited ${formatDayAndTime(updatedAt)}`;
    case 'scheduled':
      return `Scheduled for ${formatDateTime(publishAt)}`;
    default:
      return `Posted ${formatDayAndTime(publishAt)}`;
  }
};

/** `previousItem` is undefined for a new post. */
export const getSavedMessage = (previousItem, savedItem) => {
  if (hasBeenPublished(previousItem)) {
    return 'Changes saved';
  }
  switch (savedItem.status) {
    case 'draft':
      return 'Draft saved';
    case 'scheduled':
      return formatPostTime(savedItem);
    default:
      return savedItem.isEmergency ? 'Alert sent' : 'Post published';
  }
};
