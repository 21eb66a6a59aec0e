import { REPORT_REASONS, REPORT_TARGET_NOUNS } from '../constants/reports';

export function getReportTitle(targetType) {
  return targetType === 'item' ? 'Report an error' : `Report ${REPORT_TARGET_NOUNS[targetType]}`;
}

/** Returns `{ value, title, description }` options. Only an item can have wrong details. */
export function getReasonOptions(targetType) {
  return Object.entries(REPORT_REASONS)
    .filter(([value]) => value !== 'error' || targetType === 'item')
    .map(([value, labels]) => ({ value, ...labels }));
}
