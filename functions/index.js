import { onDocumentWritten } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { context } from './runtime/context.js';
import { toDocumentEvent } from './runtime/events.js';
import {
  listPostsMinInstances,
  signInHmacKey,
  smtpPassword,
  supportEmail,
} from './runtime/parameters.js';

/**
 * Returns a function that imports the handler on its first call, so that an instance loads only
 * the modules of its own function. `area/name` is the export `name` of `./area/name.js`.
 */
function loadLazily(handlerPath, getContext = () => context) {
  const handlerName = handlerPath.split('/').at(-1);
  return async (...args) => {
    const handlerModule = await import(`./${handlerPath}.js`);
    return handlerModule[handlerName](await getContext(), ...args);
  };
}

function defineCallable(handlerPath, options = {}, getContext) {
  return onCall(options, loadLazily(handlerPath, getContext));
}

function defineTrigger(document, handlerPath, options = {}, getContext) {
  const handleEvent = loadLazily(handlerPath, getContext);
  return onDocumentWritten({ document, retry: true, ...options }, (event) =>
    handleEvent(toDocumentEvent(event)),
  );
}

const getSignInContext = loadLazily('signIn/createSignInContext');
const getMailContext = loadLazily('signIn/createMailContext');
const getAuthContext = loadLazily('runtime/createAuthContext');
const getPagesContext = () => ({ supportEmail: supportEmail.value() });

const LONG_RUNNING = { timeoutSeconds: 540, memory: '512MiB' };

export const requestCode = defineCallable(
  'signIn/requestCode',
  { secrets: [signInHmacKey, smtpPassword] },
  getMailContext,
);
export const verifyCode = defineCallable(
  'signIn/verifyCode',
  { secrets: [signInHmacKey] },
  getSignInContext,
);
export const listPosts = defineCallable('posts/listPosts', { minInstances: listPostsMinInstances });
export const listComments = defineCallable('comments/listComments');
export const sendMessage = defineCallable('messages/sendMessage');
export const getExplore = defineCallable('explore/getExplore');
export const importLibrary = defineCallable('import/importLibrary', LONG_RUNNING);
export const exportData = defineCallable('export/exportData', LONG_RUNNING);
export const deleteAccount = defineCallable('account/deleteAccount', {}, getAuthContext);
export const resolveReport = defineCallable('moderation/resolveReport');
export const correctItem = defineCallable('moderation/correctItem');
export const setSuspension = defineCallable('moderation/setSuspension');

export const handleMediaRequest = onRequest(
  { cors: true },
  loadLazily('media/handleMediaRequest', getAuthContext),
);
export const handlePageRequest = onRequest(loadLazily('pages/handlePageRequest', getPagesContext));

export const onUserWritten = defineTrigger('users/{userId}', 'catalog/indexUser');
export const onFollowWritten = defineTrigger('follows/{followId}', 'triggers/handleFollowWrite');
export const onItemWritten = defineTrigger('items/{itemId}', 'triggers/handleItemWrite');
export const onPostWritten = defineTrigger(
  'posts/{postId}',
  'triggers/handlePostWrite',
  LONG_RUNNING,
);
export const onCommentWritten = defineTrigger(
  'comments/{commentId}',
  'triggers/handleCommentWrite',
);
export const onThankWritten = defineTrigger('thanks/{thankId}', 'triggers/handleThankWrite');
export const onSaveWritten = defineTrigger('saves/{saveId}', 'saves/indexSave');
export const onListWritten = defineTrigger('lists/{listId}', 'lists/deleteListEntries');
export const onListEntryWritten = defineTrigger(
  'lists/{listId}/entries/{itemId}',
  'lists/refreshListPreview',
);
export const onBlockWritten = defineTrigger('blocks/{blockId}', 'safety/applyBlock');
export const onReportWritten = defineTrigger('reports/{reportId}', 'moderation/snapshotReport');
export const onAccountDeletionWritten = defineTrigger(
  'accountDeletions/{userId}',
  'account/handleDeletionWrite',
  LONG_RUNNING,
  getAuthContext,
);

export const resumeAccountDeletions = onSchedule(
  { schedule: 'every day 03:00', ...LONG_RUNNING },
  loadLazily('account/resumeAccountDeletions', getAuthContext),
);
