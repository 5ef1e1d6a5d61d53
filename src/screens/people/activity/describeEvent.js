import {formatPeopleCount} from '../../../utils/people';
import {formatCount, formatNumber, joinDetails} from '../../../utils/text';
import {ACTION_CATEGORIES} from './actionLabels';

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

// An installed app can be older than the server.
const UNKNOWN_CATEGORY = {icon: 'history', tone: 'neutral', labels: {}};
const UNKNOWN_LABEL = 'made a change';

const TARGET_NOUNS = {
  alert: {noun: 'alert', unnamed: 'an alert'},
  document: {noun: 'document', unnamed: 'a document'},
  form: {noun: 'form', unnamed: 'a form'},
  // An export without a target covers every form that its actor reviews.
  forms: {noun: 'form', unnamed: 'the forms they review'},
  group: {noun: 'group', unnamed: 'a group'},
  post: {noun: 'post', unnamed: 'a post'},
};

const POLICY_DESCRIPTIONS = {
  all_admins: 'All admins review it',
  approval: 'New accounts need approval',
  open: 'Anyone who signs in is a member',
};

const COUNT_FORMATTERS = {
  rowCount: count => formatCount(count, 'row'),
  recipientCount: formatPeopleCount,
  createdCount: count => `${formatNumber(count)} added`,
  updatedCount: count => `${formatNumber(count)} updated`,
  skippedCount: count => `${formatNumber(count)} skipped`,
  newGroupCount: count => formatCount(count, 'new group'),
};

const describeActor = ({actorId, actorName}) =>
  actorName ?? (actorId ? 'A deleted account' : 'Riverpost');

const describeSubject = ({subjectId, subjectName}) =>
  subjectName ?? (subjectId ? 'a deleted account' : 'someone');

const describeTarget = ({targetName}, placeholder) => {
  const {noun, unnamed} = TARGET_NOUNS[placeholder];
  return targetName ? `the ${noun} “${targetName}”` : unnamed;
};

const fillPlaceholders = (label, event) =>
  label.replace(PLACEHOLDER_PATTERN, (_, placeholder) =>
    placeholder === 'person'
      ? describeSubject(event)
      : describeTarget(event, placeholder),
  );

const describeDetails = ({details, reviewerNames, isRestricted}) =>
  joinDetails(
    ...Object.entries(COUNT_FORMATTERS).map(
      ([name, format]) => name in details && format(details[name]),
    ),
    POLICY_DESCRIPTIONS[details.reviewPolicy ?? details.membershipPolicy],
    reviewerNames.length > 0 && `Reviewers: ${reviewerNames.join(', ')}`,
    isRestricted && 'Details are private',
  );

/**
 * Returns what the log shows for an event: `actor` and `predicate` form a sentence.
 *
 * @param {import('../../../api/schema').components['schemas']['AuditEvent']} event
 */
export const describeEvent = event => {
  const {icon, tone, labels} =
    ACTION_CATEGORIES.find(category => event.action in category.labels) ??
    UNKNOWN_CATEGORY;
  return {
    icon,
    tone,
    actor: describeActor(event),
    predicate: fillPlaceholders(labels[event.action] ?? UNKNOWN_LABEL, event),
    details: describeDetails(event),
  };
};

/** Returns a label without names, such as "Added someone to a group". */
export const formatGenericLabel = label => {
  const text = fillPlaceholders(label, {});
  return text[0].toUpperCase() + text.slice(1);
};
