import { appendOlderPage, mergeNewestPage } from '../../utils/liveRows';
import { formatThreadTime, mergeConversations, mergeThread } from '../../utils/messages';

const getIds = (rows) => rows.map(({ id }) => id);
const buildMessage = (id, sentAt, state = 'sent') => ({
  id,
  sentAt,
  state,
  senderId: 'ana',
  recipientId: 'ben',
});

describe('mergeThread', () => {
  test('keeps unsent messages last and in order, whatever the phone’s clock says', () => {
    const outboxMessages = [buildMessage('b', 5, 'failed'), buildMessage('c', 1, 'pending')];

    expect(getIds(mergeThread([buildMessage('a', 9)], outboxMessages))).toEqual(['c', 'b', 'a']);
  });

  test('shows a stored message once, as sent', () => {
    const rows = mergeThread([buildMessage('a', 9)], [buildMessage('a', 8, 'failed')]);

    expect(rows).toEqual([buildMessage('a', 9)]);
  });

  test('shows a sent message that the listener has yet to report, but not an older one', () => {
    const outboxMessages = [buildMessage('old', 1), buildMessage('new', 10)];

    expect(getIds(mergeThread([buildMessage('a', 9)], outboxMessages))).toEqual(['new', 'a']);
  });
});

describe('mergeConversations', () => {
  const buildConversation = (id, updatedAt) => ({ id, updatedAt, lastMessage: { id: 'stored' } });

  test('lists a conversation that exists only in the outbox', () => {
    const rows = mergeConversations(
      [buildConversation('ana_cleo', 5)],
      [buildMessage('a', 9, 'pending')],
    );

    expect(getIds(rows)).toEqual(['ana_ben', 'ana_cleo']);
  });

  test('previews a failed message over a later sent one', () => {
    const outboxMessages = [buildMessage('a', 1, 'failed'), buildMessage('b', 9)];

    expect(mergeConversations([], outboxMessages)[0].lastMessage.id).toBe('a');
  });

  test('previews a reply over the sent message before it', () => {
    const [row] = mergeConversations([buildConversation('ana_ben', 9)], [buildMessage('a', 5)]);

    expect(row.lastMessage.id).toBe('stored');
  });
});

describe('live pages', () => {
  const getSortValue = ({ id }) => id;
  const buildPage = (...ids) => ({ rows: ids.map((id) => ({ id })), nextCursor: ids.at(-1) });

  test('rows that leave the live page stay loaded', () => {
    const merged = mergeNewestPage(buildPage(3, 2, 1), buildPage(4, 3), getSortValue);

    expect(merged).toEqual(buildPage(4, 3, 2, 1));
  });

  test('a live page that does not reach the loaded rows replaces them', () => {
    expect(mergeNewestPage(buildPage(2, 1), buildPage(9, 8), getSortValue)).toEqual(
      buildPage(9, 8),
    );
  });

  test('an older page repeats no row', () => {
    expect(appendOlderPage(buildPage(4, 3), buildPage(3, 2))).toEqual(buildPage(4, 3, 2));
  });
});

test.each([
  ['2026-05-04T00:05', 'Today, 00:05'],
  ['2026-05-03T23:55', 'Yesterday, 23:55'],
  ['2026-05-01T09:30', 'Fri 1 May, 09:30'],
  ['2025-05-04T09:30', '4 May 2025, 09:30'],
])('the heading of %s is %s', (localTime, expectedHeading) => {
  expect(formatThreadTime(new Date(localTime), new Date('2026-05-04T12:00'))).toBe(expectedHeading);
});
