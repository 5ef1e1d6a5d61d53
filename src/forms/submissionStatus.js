/** The statuses of a submission that the server has received. */
export const SUBMISSION_STATUSES = [
  {value: 'submitted', label: 'Submitted', icon: 'send', tone: 'info'},
  {value: 'in_review', label: 'In review', icon: 'eye-outline', tone: 'purple'},
  {value: 'accepted', label: 'Accepted', icon: 'check', tone: 'success'},
  {
    value: 'returned',
    label: 'Returned',
    icon: 'arrow-u-left-top',
    tone: 'warning',
  },
];

export const getSubmissionStatus = value =>
  SUBMISSION_STATUSES.find(status => status.value === value);

export const formatReferenceNumber = referenceNumber =>
  `No. ${referenceNumber}`;
