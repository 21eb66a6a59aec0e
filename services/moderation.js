import { orderBy, where } from 'firebase/firestore';

import { fetchDocuments, fetchPage } from './documents';
import { callFunction } from './requests';

/** Returns a page of open reports, oldest first, each with its author's `authorStatus`. */
export async function fetchReportPage(backend, cursor) {
  const constraints = [where('status', '==', 'open'), orderBy('createdAt')];
  const { rows, nextCursor } = await fetchPage(backend, 'reports', constraints, { cursor });
  const authorIds = rows.map((report) => report.targetAuthorId);
  const reporterIds = rows.map((report) => report.reporterId);
  const itemIds = rows.map((report) => report.contentSnapshot?.itemId);
  const [accounts, users, items] = await Promise.all([
    fetchDocuments(backend, 'accounts', authorIds),
    fetchDocuments(backend, 'users', [...authorIds, ...reporterIds]),
    fetchDocuments(backend, 'items', itemIds),
  ]);
  const statusesById = new Map(accounts.map(({ id, status }) => [id, status]));
  return {
    rows: rows.map((report) => ({
      ...report,
      authorStatus: statusesById.get(report.targetAuthorId),
    })),
    nextCursor,
    users,
    items,
  };
}

/** Returns a page of the accounts of suspended members who have a profile. */
export async function fetchSuspendedPage(backend, cursor) {
  const isSuspended = where('status', '==', 'suspended');
  const page = await fetchPage(backend, 'accounts', [isSuspended], { cursor });
  const userIds = page.rows.map(({ id }) => id);
  const users = await fetchDocuments(backend, 'users', userIds);
  const rows = page.rows.filter((account) => users.some((user) => user.id === account.id));
  return { rows, nextCursor: page.nextCursor, users };
}

/** `request` is `{ reportId, resolution }`; resolution is `dismiss` or `remove`. */
export function resolveReport(backend, request) {
  return callFunction(backend, 'resolveReport', request);
}

/** `request` is `{ userId, isSuspended }`, with a `reason` to suspend. */
export function setSuspension(backend, request) {
  return callFunction(backend, 'setSuspension', request);
}
