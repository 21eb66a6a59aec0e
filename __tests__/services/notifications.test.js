import { fetchNotificationPage, markAllNotificationsRead } from '../../services/notifications';
import { storeNotifications } from '../support/exchange';
import { createMember } from '../support/members';

async function fetchAllNotifications(member, cursor) {
  const { rows, nextCursor } = await fetchNotificationPage(member, cursor);
  return nextCursor ? [...rows, ...(await fetchAllNotifications(member, nextCursor))] : rows;
}

test('marks more notifications as read than one batch holds', async () => {
  const member = await createMember();
  await storeNotifications(member, 230);

  await markAllNotificationsRead(member);

  const notifications = await fetchAllNotifications(member);
  expect(notifications.map(({ read }) => read)).toEqual(Array(230).fill(true));
});
