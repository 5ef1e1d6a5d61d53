import {formatReferenceNumber} from '../../forms/submissionStatus';
import {formatRelativeTime, formatShortDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';

/** "just now", "5 min ago", "yesterday", "Jan 5" */
export const formatSaveTime = (updatedAt, now) =>
  formatRelativeTime(updatedAt, now).replace(/^(Just|Yesterday)/, word =>
    word.toLowerCase(),
  );

/** "Sent Jan 6 · No. 1042" */
export const formatSentDetails = ({submittedAt, referenceNumber}) =>
  joinDetails(
    `Sent ${formatShortDate(submittedAt)}`,
    formatReferenceNumber(referenceNumber),
  );
