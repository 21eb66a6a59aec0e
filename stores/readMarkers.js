import * as z from 'zod';

import { createPersistedStore } from './persistence';

const MAX_MARKER_COUNT = 500;

const schema = z.object({ readAtById: z.record(z.string(), z.number()) });

/** Holds the time up to which the member has read each conversation, on any phone. */
export function createReadMarkerStore(fileStorage, userId) {
  const store = createPersistedStore(
    { fileStorage, name: `read-markers-${userId}`, version: 1, schema },
    () => ({ readAtById: {} }),
  );

  function advanceMarker(conversationId, readAt) {
    const { [conversationId]: currentReadAt, ...otherMarkers } = store.getState().readAtById;
    if (currentReadAt >= readAt) return;
    const entries = [...Object.entries(otherMarkers), [conversationId, readAt]];
    store.setState({ readAtById: Object.fromEntries(entries.slice(-MAX_MARKER_COUNT)) });
  }

  return { ...store, advanceMarker };
}
