import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { PAGE_SIZE } from '../../functions/shared/limits';
import {
  fetchNotificationPage,
  listenToNotifications,
  markAllNotificationsRead,
  markNotificationsRead,
} from '../../services/notifications';
import { describeError } from '../../utils/errors';
import { useBlockedUserIds } from '../useAccount';
import { useIsOffline } from '../useConnectivity';
import { useLivePagedQuery } from '../useLivePagedQuery';
import { useRuntime } from '../useRuntime';

const LIST_OPTIONS = {
  key: 'notifications',
  listen: listenToNotifications,
  fetchPage: fetchNotificationPage,
  getSortValue: (notification) => notification.createdAt,
  cachedRowCount: PAGE_SIZE,
  getRowEntityIds: ({ actorId, itemId }) => [
    ['users', actorId],
    ...(itemId ? [['items', itemId]] : []),
  ],
};

/** Lists notifications, newest first, without those from blocked members. */
export function useNotifications() {
  const { backend, overlays } = useRuntime();
  const isOffline = useIsOffline();
  const blockedUserIds = useBlockedUserIds();
  const query = useLivePagedQuery(LIST_OPTIONS);
  const rows = useMemo(
    () => query.rows.filter(({ actorId }) => !blockedUserIds.has(actorId)),
    [query.rows, blockedUserIds],
  );

  function showAsRead(isMarked) {
    query.updateRows((loadedRows) =>
      loadedRows.map((row) => (!row.read && isMarked(row) ? { ...row, read: true } : row)),
    );
  }

  function markRead(notification) {
    if (notification.read || isOffline) return;
    markNotificationsRead(backend, [notification]).then(
      () => showAsRead((row) => row.id === notification.id),
      // The entry stays unread, and a toast would cover the screen that it opened.
      () => {},
    );
  }

  const markAll = useMutation({
    networkMode: 'always',
    mutationFn: () => markAllNotificationsRead(backend),
    onSuccess: (_, newestTime) => showAsRead((row) => row.createdAt <= newestTime),
    onError: (error) => overlays.showToast(describeError(error)),
  });

  return {
    ...query,
    rows,
    markRead,
    markAllRead: () => markAll.mutate(query.rows[0]?.createdAt),
    isMarkingAll: markAll.isPending,
  };
}
