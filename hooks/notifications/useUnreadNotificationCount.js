import { useEffect, useState } from 'react';

import { listenToUnreadNotifications } from '../../services/notifications';
import { useBlockedUserIds } from '../useAccount';
import { useRuntime } from '../useRuntime';

/** Counts up to one page, leaving out notifications from blocked members. */
export function useUnreadNotificationCount() {
  const { backend } = useRuntime();
  const blockedUserIds = useBlockedUserIds();
  const [notifications, setNotifications] = useState([]);
  useEffect(
    () =>
      listenToUnreadNotifications(backend, {
        onPage: ({ rows }) => setNotifications(rows),
        // The Notifications tab reports the failure.
        onError: () => setNotifications([]),
      }),
    [backend],
  );
  return notifications.filter(({ actorId }) => !blockedUserIds.has(actorId)).length;
}
