import { useEffect, useRef, useState } from 'react';

import { importBatch } from '../../services/importLibrary';
import { useRuntime } from '../useRuntime';

const STALE_QUERY_ROOTS = ['saves', 'lists', 'search', 'explore'];

/**
 * Sends `batches` one at a time. `status` is `ready`, `running`, `stopping` (the batch in flight
 * cannot be recalled), `stopped` (by `stop` or by `error`) or `done`. `start` also resumes.
 */
export function useImportRun(batches) {
  const { backend, entities, queryClient } = useRuntime();
  const [{ status, error }, setOutcome] = useState({ status: 'ready', error: null });
  const [batchResults, setBatchResults] = useState([]);
  const isRunning = useRef(false);
  const shouldStop = useRef(false);

  useEffect(
    () => () => {
      shouldStop.current = true;
    },
    [],
  );

  function markSaved(results) {
    for (const { itemId } of results) {
      if (entities.getEntity('items', itemId)) {
        entities.patchEntity('items', itemId, { isSaved: true });
      }
    }
  }

  async function sendRemainingBatches() {
    for (const batch of batches.slice(batchResults.length)) {
      if (shouldStop.current) return 'stopped';
      const results = await importBatch(backend, batch);
      if (batch.target === 'saves') markSaved(results);
      setBatchResults((previousResults) => [...previousResults, results]);
    }
    return 'done';
  }

  async function start() {
    if (isRunning.current) return;
    isRunning.current = true;
    shouldStop.current = false;
    setOutcome({ status: 'running', error: null });
    try {
      setOutcome({ status: await sendRemainingBatches(), error: null });
    } catch (batchError) {
      setOutcome({ status: 'stopped', error: batchError });
    }
    isRunning.current = false;
    STALE_QUERY_ROOTS.forEach((root) => queryClient.invalidateQueries({ queryKey: [root] }));
  }

  function stop() {
    if (!isRunning.current) return;
    shouldStop.current = true;
    setOutcome({ status: 'stopping', error: null });
  }

  return { status, error, batchResults, start, stop };
}
