import {createTestMessage} from '../../../../dev/testing/threads';
import {buildMessageRows} from './messageRows';

const createEntry = id => ({
  id,
  status: 'queued',
  payload: {text: id},
  filePaths: {},
});

const buildRows = (messages, entries = []) =>
  buildMessageRows({
    messages,
    entries,
    userId: 'mary',
    defaultAuthorName: 'Band office',
    isOnline: true,
  });

test('unsent messages precede the sent ones, newest first', () => {
  const rows = buildRows(
    [createTestMessage({id: 'sent'})],
    [createEntry('older'), createEntry('newer')],
  );

  expect(rows.map(({id}) => id)).toEqual(['newer', 'older', 'sent']);
});

test('a queued message that the server already has is listed once', () => {
  const rows = buildRows(
    [createTestMessage({id: 'reply'})],
    [createEntry('reply')],
  );

  expect(rows).toHaveLength(1);
});

test('the oldest message of each local day is marked', () => {
  const times = ['2027-01-06T09:00', '2027-01-06T00:01', '2027-01-05T23:59'];

  const rows = buildRows(
    times.map(createdAt => createTestMessage({createdAt})),
  );

  expect(rows.map(row => row.isFirstOfDay)).toEqual([false, true, true]);
});

test('a message without an author name gets the default one', () => {
  const [row] = buildRows([createTestMessage({createdAt: '2027-01-05T10:31'})]);

  expect(row.caption).toBe('Band office · 10:31\u00A0a.m.');
});
