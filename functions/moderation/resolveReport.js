import { createRefusal, parseRequest } from '../runtime/requests.js';
import { resolveReportSchema } from '../shared/schemas/moderation.js';
import { recordAction, requireModerator } from './moderators.js';
import { removeContent } from './removeContent.js';
import { closeReport, requireReport } from './reports.js';

/** Dismisses a report or removes its target. A repeated request changes and records nothing. */
export async function resolveReport(context, request) {
  const { id: moderatorId } = await requireModerator(context, request);
  const { reportId, resolution } = parseRequest(resolveReportSchema, request.data);

  await context.firestore.runTransaction(async (transaction) => {
    const report = await requireReport(context, transaction, reportId);
    const { status, targetType, targetId, resolution: storedResolution } = report.data();
    if (storedResolution === resolution) return;
    if (status === 'resolved') {
      const message = `reportId ${reportId} already has resolution ${storedResolution}`;
      throw createRefusal('failed-precondition', 'already-resolved', message);
    }

    if (resolution === 'remove') await removeContent(context, transaction, report.data());
    closeReport(context, transaction, report, { moderatorId, resolution });
    recordAction(context, transaction, {
      moderatorId,
      action: resolution,
      targetType,
      targetId,
      reportId,
    });
  });
  return {};
}
