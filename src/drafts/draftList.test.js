import {createTestSubmission} from '../../dev/testing/forms';
import {createDraftFromSubmission} from './draft';
import {listDrafts, listObsoleteDrafts} from './draftList';

const SERVER_DRAFT = createTestSubmission();
const SYNCED_DRAFT = {
  ...createDraftFromSubmission(SERVER_DRAFT, 'local'),
  syncedAt: 1000,
};
const LATER_EMPTY_LIST = {items: [], requestedAt: 2000};

test('a draft that is on the phone and on the server is listed once', () => {
  expect(listDrafts([SYNCED_DRAFT], [SERVER_DRAFT])).toEqual([SYNCED_DRAFT]);
});

test.each(['queued', 'deleted'])('a %s draft hides its server copy', status => {
  expect(listDrafts([{...SYNCED_DRAFT, status}], [SERVER_DRAFT])).toEqual([]);
});

test('a synced draft is obsolete once the server no longer lists it', () => {
  expect(listObsoleteDrafts([SYNCED_DRAFT], LATER_EMPTY_LIST, [])).toEqual([
    SYNCED_DRAFT,
  ]);
});

test('a synced draft is obsolete once the server has a later version', () => {
  const list = {items: [{...SERVER_DRAFT, draftVersion: 2}], requestedAt: 2000};

  expect(listObsoleteDrafts([SYNCED_DRAFT], list, [])).toEqual([SYNCED_DRAFT]);
});

test('a list requested before the last save makes no draft obsolete', () => {
  expect(
    listObsoleteDrafts([SYNCED_DRAFT], {items: [], requestedAt: 500}, []),
  ).toEqual([]);
});

test.each([
  ['an unsynced change', {changeCount: 1}],
  [
    'an attachment to upload',
    {answers: {letter: {localFile: {path: 'a.pdf'}}}},
  ],
])('a draft with %s is never obsolete', (_, overrides) => {
  expect(
    listObsoleteDrafts([{...SYNCED_DRAFT, ...overrides}], LATER_EMPTY_LIST, []),
  ).toEqual([]);
});
