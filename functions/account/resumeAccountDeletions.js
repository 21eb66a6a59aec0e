import { HOUR_MS } from '../runtime/durations.js';
import { iterateQueryPages } from '../runtime/queryPages.js';
import { purgeAccount } from './purgeAccount.js';

const PAGE_SIZE = 100;
// An unused custom token can recreate the Auth user for an hour, and a request that was running at
// the time of deletion can write after the first purge.
const FINAL_PURGE_DELAY_MS = 2 * HOUR_MS;

async function finishDeletion(context, deletion) {
  const ageMs = context.clock.now() - deletion.get('requestedAt').toMillis();
  await purgeAccount(context, deletion.id);
  if (ageMs >= FINAL_PURGE_DELAY_MS) await deletion.ref.delete();
}

/** Purges every pending deletion again. One that fails does not hold up the others. */
export async function resumeAccountDeletions(context) {
  const errors = [];
  const query = context.firestore.collection('accountDeletions');
  for await (const deletions of iterateQueryPages(query, PAGE_SIZE)) {
    for (const deletion of deletions) {
      await finishDeletion(context, deletion).catch((error) => errors.push(error));
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} account purges failed`);
}
