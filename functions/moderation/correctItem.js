import { HttpsError } from 'firebase-functions/https';

import { loadDocuments } from '../runtime/documents.js';
import { createNotFoundError, parseRequest } from '../runtime/requests.js';
import { toStoredItemFields } from '../shared/schemas/item.js';
import { correctItemSchema } from '../shared/schemas/moderation.js';
import { recordAction, requireModerator } from './moderators.js';
import { closeReport, requireReport } from './reports.js';

async function requireItemsOfType({ firestore }, fieldName, itemIds, type) {
  const items = await loadDocuments(firestore, 'items', itemIds);
  const invalidId = itemIds.find((id) => items.find((item) => item.id === id)?.type !== type);
  if (invalidId) {
    throw new HttpsError('invalid-argument', `${fieldName}: ${invalidId} is not of type ${type}`);
  }
}

async function requireItemReport(context, transaction, { reportId, itemId }) {
  const report = await requireReport(context, transaction, reportId);
  if (report.get('targetType') !== 'item' || report.get('targetId') !== itemId) {
    throw new HttpsError('invalid-argument', `reportId ${reportId} is not about itemId ${itemId}`);
  }
  return report;
}

/** Replaces an item's fields at any age, and resolves the report `reportId` if it is still open. */
export async function correctItem(context, request) {
  const { firestore } = context;
  const { id: moderatorId } = await requireModerator(context, request);
  const { itemId, reportId = null, fields } = parseRequest(correctItemSchema, request.data);
  await Promise.all([
    requireItemsOfType(context, 'fields.creatorIds', fields.creatorIds, 'artist'),
    requireItemsOfType(context, 'fields.venueId', fields.venueId ? [fields.venueId] : [], 'place'),
  ]);

  await firestore.runTransaction(async (transaction) => {
    const item = await transaction.get(firestore.doc(`items/${itemId}`));
    if (!item.exists) throw createNotFoundError('itemId', itemId);
    if (item.get('type') !== fields.type) {
      const message = `fields.type must stay ${item.get('type')}, received ${fields.type}`;
      throw new HttpsError('invalid-argument', message);
    }
    const report =
      reportId && (await requireItemReport(context, transaction, { reportId, itemId }));

    transaction.update(item.ref, toStoredItemFields(fields));
    if (report?.get('status') === 'open') {
      closeReport(context, transaction, report, { moderatorId, resolution: 'correct' });
    }
    recordAction(context, transaction, {
      moderatorId,
      action: 'correct',
      targetType: 'item',
      targetId: itemId,
      reportId,
    });
  });
  return {};
}
