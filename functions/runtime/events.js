/** Converts a Firestore trigger event to the form that handlers take. */
export function toDocumentEvent({ id, params, data }) {
  return {
    eventId: id,
    params,
    before: data.before.data() ?? null,
    after: data.after.data() ?? null,
  };
}

/**
 * Combines the idempotent handlers of one collection. All of them finish before a failure is
 * rethrown, because work that outlives the invocation may be suspended.
 */
export function combineHandlers(...handlers) {
  return async (context, event) => {
    const results = await Promise.allSettled(handlers.map((handle) => handle(context, event)));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  };
}
