import {formatCount} from '../../../utils/text';

export const APPROVAL_BADGES = {
  requested: {
    label: 'Approval requested',
    icon: 'clock-outline',
    tone: 'warning',
  },
  approved: {label: 'Approved', icon: 'check', tone: 'success'},
  declined: {label: 'Declined', icon: 'close', tone: 'danger'},
};

export const describeMembers = ({otherMemberNames}) =>
  otherMemberNames.length > 0
    ? `With ${otherMemberNames.join(', ')}`
    : 'Only you';

export const describeReaders = ({otherMemberNames}) =>
  otherMemberNames.length > 0
    ? `Only ${otherMemberNames.join(', ')} and you can read this`
    : 'Only you can read this';

export const describeWaitingApprovals = ({waitingApprovalCount}) =>
  `${formatCount(waitingApprovalCount, 'request')} to decide`;
