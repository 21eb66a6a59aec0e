import * as z from 'zod';

import { getEntityIds } from './entities';
import { createPersistedStore } from './persistence';

// A UTF-16 unit takes at most 3 bytes of UTF-8, which keeps the file under 1 MB.
const MAX_JSON_LENGTH = 320_000;
const MAX_LIST_COUNT = 24;

const schema = z.object({
  lists: z.array(
    z.object({
      key: z.string(),
      rows: z.array(z.unknown()),
      isPinned: z.boolean(),
      entities: z.record(z.string(), z.array(z.looseObject({ id: z.string() }))),
    }),
  ),
});

const hasRows = (list) => list.rows.length > 0;

/**
 * Keeps the first rows of chosen lists, with the entities that they show, for offline use and
 * start-up. When the file is full, pinned lists outlast the rest, and recent ones the older.
 */
export function createCache({ fileStorage, userId, entities, writeDelayMs }) {
  const file = createPersistedStore(
    { fileStorage, name: `cache-${userId}`, version: 1, schema },
    () => ({ lists: [] }),
  );
  let lists = file.getState().lists.map(({ entities: storedEntities, ...list }) => {
    entities.restoreEntities(storedEntities);
    return { ...list, entityIds: getEntityIds(storedEntities) };
  });
  let writeTimer = null;

  function attachEntities({ entityIds, ...list }) {
    const listEntities = {};
    for (const [kind, id] of entityIds) {
      const entity = entities.getEntity(kind, id);
      if (entity && !listEntities[kind]?.includes(entity)) (listEntities[kind] ??= []).push(entity);
    }
    return { ...list, entities: listEntities };
  }

  function flush() {
    if (writeTimer === null) return;
    clearTimeout(writeTimer);
    writeTimer = null;
    let remainingLength = MAX_JSON_LENGTH;
    // Lists without rows come first: they are small, and hold what start-up cannot do without.
    const orderedLists = [...lists].sort((first, second) => hasRows(first) - hasRows(second));
    const fittingLists = orderedLists.map(attachEntities).filter((list) => {
      const { length } = JSON.stringify(list);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
    file.setState({ lists: fittingLists });
  }

  function scheduleWrite() {
    writeTimer ??= setTimeout(flush, writeDelayMs);
  }

  return {
    flush,
    getRows: (key) => lists.find((list) => list.key === key)?.rows,

    /** `entityIds` holds `[kind, id]` pairs, as `getEntityIds` returns them. */
    setList({ key, rows, entityIds, isPinned = false }) {
      lists = [{ key, rows, entityIds, isPinned }, ...lists.filter((list) => list.key !== key)]
        .sort((first, second) => second.isPinned - first.isPinned)
        .slice(0, MAX_LIST_COUNT);
      scheduleWrite();
    },

    start() {
      const unsubscribe = entities.subscribe(scheduleWrite);
      return function stop() {
        unsubscribe();
        flush();
      };
    },

    erase: file.erase,
  };
}
