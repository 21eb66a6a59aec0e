import { useEffect, useState } from 'react';

import { listenToDocument } from '../services/documents';
import { getErrorCode } from '../utils/errors';
import { useIsOffline } from './useConnectivity';
import { useEntity } from './useEntities';
import { useRuntime } from './useRuntime';
import { getQueryStatus } from './useServerQuery';

/**
 * Keeps one document current while a detail screen is open. What a card had is returned at once.
 * `status` is that of a query, or `unavailable` for a missing or private document.
 */
export function useLiveEntity(kind, id) {
  const { backend, entities } = useRuntime();
  const entity = useEntity(kind, id);
  const isOffline = useIsOffline();
  const [outcome, setOutcome] = useState({});
  const [listenCount, setListenCount] = useState(0);

  useEffect(() => {
    const handleDocument = (document) => {
      if (document) entities.mergeEntities({ [kind]: [document] });
      setOutcome((current) =>
        Boolean(current.isUnavailable) === !document ? current : { isUnavailable: !document },
      );
    };
    const handleError = (error) =>
      setOutcome({ error, isUnavailable: getErrorCode(error) === 'permission-denied' });
    return listenToDocument(backend, `${kind}/${id}`, handleDocument, handleError);
  }, [backend, entities, kind, id, listenCount]);

  function retry() {
    setOutcome({});
    setListenCount((count) => count + 1);
  }

  const { error, isUnavailable } = outcome;
  if (isUnavailable) return { entity: undefined, status: 'unavailable', retry };
  return {
    entity,
    status: getQueryStatus({ hasData: entity !== undefined, error, isOffline }),
    error,
    retry,
  };
}
