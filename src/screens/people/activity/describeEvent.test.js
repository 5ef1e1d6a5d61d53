import fs from 'node:fs';
import path from 'node:path';
import {createTestAuditEvent} from '../../../../dev/testing/people';
import {ACTION_CATEGORIES} from './actionLabels';
import {describeEvent, formatGenericLabel} from './describeEvent';

const SERVER_DIRECTORY = path.resolve('server/internal');
const DECLARATION_PATTERN = /audit\.Action += "(\w+)"/g;

const LABELS = Object.assign(
  {},
  ...ACTION_CATEGORIES.map(({labels}) => labels),
);

const listServerActions = () =>
  fs
    .readdirSync(SERVER_DIRECTORY, {recursive: true})
    .filter(filePath => /(?<!_test)\.go$/.test(filePath))
    .map(filePath =>
      fs.readFileSync(path.join(SERVER_DIRECTORY, filePath), 'utf8'),
    )
    .flatMap(source => [...source.matchAll(DECLARATION_PATTERN)])
    .map(([, action]) => action);

const getSentence = overrides => {
  const {actor, predicate} = describeEvent(createTestAuditEvent(overrides));
  return `${actor} ${predicate}`;
};

test('every audit action that the server declares has a label', () => {
  const actions = listServerActions();

  expect(actions).toContain('item_published');
  expect(actions.filter(action => !(action in LABELS))).toEqual([]);
});

test('no two actions read the same in the filter', () => {
  const genericLabels = Object.values(LABELS).map(formatGenericLabel);

  expect([...new Set(genericLabels)]).toEqual(genericLabels);
});

test.each([
  [
    'a subject and a target',
    {action: 'group_member_added', subjectName: 'ᒣᕆ', targetName: 'Elders'},
    'Dana Williams added ᒣᕆ to the group “Elders”',
  ],
  [
    'no actor',
    {actorId: undefined, actorName: undefined, targetName: 'Feast'},
    'Riverpost published the post “Feast”',
  ],
  [
    'a deleted actor and target',
    {actorName: undefined},
    'A deleted account published a post',
  ],
  [
    'a deleted subject',
    {action: 'user_suspended', subjectId: 'deleted-id'},
    'Dana Williams suspended a deleted account',
  ],
  [
    'a title that looks like a placeholder',
    {targetName: '{person} $&'},
    'Dana Williams published the post “{person} $&”',
  ],
  [
    'an action of a newer server',
    {action: 'poll_created'},
    'Dana Williams made a change',
  ],
])('an event with %s is a sentence', (_, overrides, expectedSentence) => {
  expect(getSentence(overrides)).toBe(expectedSentence);
});

test.each([
  [{details: {createdCount: 1500, updatedCount: 0}}, '1,500 added · 0 updated'],
  [{reviewerNames: ['Rita Sam', 'Ben Paul']}, 'Reviewers: Rita Sam, Ben Paul'],
  [{details: {messageId: 'an-id'}}, ''],
  [{isRestricted: true}, 'Details are private'],
])('the details of %j are "%s"', (overrides, expectedDetails) => {
  expect(describeEvent(createTestAuditEvent(overrides)).details).toBe(
    expectedDetails,
  );
});
