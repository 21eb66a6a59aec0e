import { millisecondsInHour } from 'date-fns/constants';

import { LIMITS } from '../functions/shared/limits';

/** Mirrors the rule that lets the creator edit an item for its first hours. */
export function canEditItem(item, userId, now = Date.now()) {
  const deadline = item.createdAt + LIMITS.itemEditHours * millisecondsInHour;
  return item.createdBy === userId && now < deadline;
}
