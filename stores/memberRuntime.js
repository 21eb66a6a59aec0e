import { listenToAccount, listenToBlocks } from '../services/account';
import { endSession } from '../services/auth';
import { listenToUser } from '../services/profiles';
import { TimeoutError } from '../utils/errors';
import { createAccountStore } from './account';
import { watchBlockChanges } from './blockChanges';
import { createCache } from './cache';
import { createConnectivityStore } from './connectivity';
import { createEntityStore } from './entities';
import { createEntityLoader } from './entityLoader';
import { startMessageCache } from './messageCache';
import { createOptimisticWriter } from './optimisticWrites';
import { createOutbox } from './outbox';
import { startOutboxSender } from './outboxSender';
import { createQueryClient } from './queryClient';
import { createReadMarkerStore } from './readMarkers';

function listenToMember({ backend, account, entities, cache, onDeletion }) {
  const handleError = (error) => account.setState({ error });
  const handleUser = (user) => {
    if (user) entities.mergeEntities({ users: [user] });
    account.setState({ isProfileMissing: user === null });
  };
  const handleAccount = (value) => {
    account.setState({ account: value });
    if (value?.status === 'deleted') onDeletion();
  };
  cache.setList({
    key: 'profile',
    rows: [],
    entityIds: [['users', backend.userId]],
    isPinned: true,
  });
  return [
    listenToUser(backend, backend.userId, handleUser, handleError),
    listenToAccount(backend, handleAccount, handleError),
    listenToBlocks(backend, (blocks) => account.setState({ blocks }), handleError),
  ];
}

/** Extends the app runtime with one member's state. Nothing in it is shared with the next member. */
export function createMemberRuntime(appRuntime, userId) {
  const { fileStorage, networkState, randomUUID, sharing } = appRuntime.adapters;
  const backend = {
    ...appRuntime.backend,
    userId,
    onConnectionError: (error) =>
      connectivity.checkConnection({ shouldRestartStreams: error instanceof TimeoutError }),
  };
  const queryClient = createQueryClient();
  const entities = createEntityStore();
  const account = createAccountStore(fileStorage, userId);
  const cache = createCache({
    fileStorage,
    userId,
    entities,
    writeDelayMs: backend.timeouts.cacheWrite,
  });
  const connectivity = createConnectivityStore({
    backend,
    networkState,
    onReconnect: () => queryClient.invalidateQueries({ refetchType: 'none' }),
  });
  const loadEntity = createEntityLoader(backend, entities);
  const outbox = createOutbox({ fileStorage, userId, randomUUID });
  const readMarkers = createReadMarkerStore(fileStorage, userId);
  let stopFunctions = [];

  function start() {
    stopFunctions = [
      ...listenToMember({ backend, account, entities, cache, onDeletion: signOut }),
      connectivity.start(),
      cache.start(),
      watchBlockChanges({ account, entities, queryClient }),
      startMessageCache({ backend, cache, connectivity, entities, loadEntity, outbox }),
      startOutboxSender({ backend, outbox, connectivity, session: appRuntime.session }),
    ];
  }

  function stop() {
    stopFunctions.splice(0).forEach((stopFunction) => stopFunction());
  }

  function restart() {
    stop();
    account.setState({ error: null });
    start();
  }

  /** Ends the session and erases what this phone holds for the member. */
  async function signOut() {
    await endSession(backend);
    stop();
    [cache, account, outbox, readMarkers].forEach((store) => store.erase());
    sharing.removeFiles();
  }

  return {
    ...appRuntime,
    userId,
    backend,
    queryClient,
    entities,
    account,
    cache,
    connectivity,
    outbox,
    readMarkers,
    loadEntity,
    writeOptimistically: createOptimisticWriter(entities),
    start,
    stop,
    restart,
    signOut,
  };
}
