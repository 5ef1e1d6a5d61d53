import {formatPeopleCount, getPersonName} from '../../../utils/people';

const MAX_NAMED_PERSON_COUNT = 3;

/** Who a corrected version can go to. Any other document has the scope 'chosen'. */
export const RECIPIENT_SCOPES = [
  {
    value: 'everyone',
    label: 'Everyone who has the earlier version',
    previousStates: ['pending', 'authorized', 'rejected', 'corrected'],
  },
  {
    value: 'rejectedOrCorrected',
    label: 'Those who rejected or corrected it',
    previousStates: ['rejected', 'corrected'],
  },
  {value: 'chosen', label: 'Groups and people I choose'},
];

const getScope = scope => RECIPIENT_SCOPES.find(({value}) => value === scope);

/** A corrected version has `previousDocumentId` and `title`, and maybe one `recipient`. */
export const createSendValues = ({
  previousDocumentId,
  title = '',
  recipient,
} = {}) => ({
  previousDocumentId,
  title,
  attachmentId: null,
  dueAt: null,
  recipients: {
    scope: previousDocumentId && !recipient ? 'everyone' : 'chosen',
    people: recipient ? [recipient] : [],
    groupIds: [],
  },
});

export const hasRecipients = ({scope, people, groupIds}) =>
  scope !== 'chosen' || people.length + groupIds.length > 0;

/** @returns {import('../../../api/schema').components['schemas']['SendDocumentInput']} */
export const createSendInput = ({
  recipients: {scope, people, groupIds},
  ...fields
}) =>
  scope === 'chosen'
    ? {...fields, userIds: people.map(({id}) => id), groupIds}
    : {...fields, previousStates: getScope(scope).previousStates};

/** "Elders (58 people), Mary Joe" */
export const formatRecipients = ({scope, people, groupIds}, groups = []) => {
  if (scope !== 'chosen') {
    return getScope(scope).label.toLowerCase();
  }
  const groupLabels = groups
    .filter(({id}) => groupIds.includes(id))
    .map(
      ({name, memberCount}) => `${name} (${formatPeopleCount(memberCount)})`,
    );
  const peopleLabels =
    people.length > MAX_NAMED_PERSON_COUNT
      ? [formatPeopleCount(people.length)]
      : people.map(getPersonName);
  return [...groupLabels, ...peopleLabels].join(', ');
};
