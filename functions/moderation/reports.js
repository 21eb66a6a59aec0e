import { createNotFoundError } from '../runtime/requests.js';

/** Returns the snapshot of a report that is open or resolved, or throws not-found. */
export async function requireReport({ firestore }, transaction, reportId) {
  const report = await transaction.get(firestore.doc(`reports/${reportId}`));
  if (!report.get('status')) throw createNotFoundError('reportId', reportId);
  return report;
}

/** Takes a report out of the queue and discards its copy of the content. */
export function closeReport({ clock }, transaction, report, { moderatorId, resolution }) {
  transaction.update(report.ref, {
    status: 'resolved',
    resolution,
    resolvedBy: moderatorId,
    resolvedAt: new Date(clock.now()),
    contentSnapshot: null,
  });
}
