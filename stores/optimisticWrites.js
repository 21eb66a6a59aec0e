/**
 * Returns a function that patches an entity at once, awaits `write`, and restores the last
 * committed values when it fails. A write that timed out is applied again if it commits later.
 */
export function createOptimisticWriter(entities) {
  const sequences = new Map();

  return async function writeOptimistically({ kind, id, fields, write }) {
    const key = `${kind}/${id}/${Object.keys(fields)}`;
    const entity = entities.getEntity(kind, id);
    const sequence = sequences.get(key) ?? {
      committedFields: Object.fromEntries(
        Object.keys(fields).map((field) => [field, entity[field]]),
      ),
    };
    sequence.latestFields = fields;
    sequences.set(key, sequence);
    entities.patchEntity(kind, id, fields);

    try {
      await write();
      sequence.committedFields = fields;
    } catch (error) {
      if (sequence.latestFields === fields)
        entities.patchEntity(kind, id, sequence.committedFields);
      error.pendingRequest?.then(
        () => entities.patchEntity(kind, id, fields),
        // The rollback above already shows a late failure.
        () => {},
      );
      throw error;
    } finally {
      if (sequence.latestFields === fields) sequences.delete(key);
    }
  };
}
