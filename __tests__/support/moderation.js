import { snapshotReport } from '../../functions/moderation/snapshotReport';
import { buildComment, buildItem, buildList, buildPost, storeMember } from './documents';
import { writeAndCreateEvent } from './handlerContext';
import { storeDocuments } from './triggerEvents';

const CONVERSATION_ID = 'author_reporter';

export const CONVERSATION_PATH = `conversations/${CONVERSATION_ID}`;
export const TARGET_PATHS = {
  post: 'posts/post',
  comment: 'comments/comment',
  user: 'users/author',
  message: `${CONVERSATION_PATH}/messages/message`,
  list: 'lists/list',
  item: 'items/item',
};

/** Stores `moderator`, `reporter`, `author`, and a target of each type by `author` with `text`. */
export function storeReportTargets(context, text) {
  const message = { senderId: 'author', text, itemId: 'item', listId: null };
  return Promise.all([
    storeMember(context, 'moderator', { account: { role: 'moderator' } }),
    storeMember(context, 'reporter'),
    storeMember(context, 'author', { user: { displayName: text, bio: text } }),
    storeDocuments(context, {
      [TARGET_PATHS.post]: buildPost({ kind: 'request', note: text, topic: text }),
      [TARGET_PATHS.comment]: buildComment({ authorId: 'author', text }),
      [TARGET_PATHS.message]: message,
      [CONVERSATION_PATH]: { lastMessage: { id: 'message', ...message } },
      [TARGET_PATHS.list]: buildList({ ownerId: 'author', title: text, description: text }),
      [TARGET_PATHS.item]: buildItem({ createdBy: 'author', title: text, alternateTitles: [text] }),
    }),
  ]);
}

/** Writes `reports/report` about the target of `targetType`, and returns its trigger's event. */
export function writeReport(context, targetType) {
  const report = {
    reporterId: 'reporter',
    targetType,
    targetId: TARGET_PATHS[targetType].split('/').at(-1),
    conversationId: targetType === 'message' ? CONVERSATION_ID : null,
    reason: 'spam',
    details: '',
    createdAt: new Date(context.clock.now()),
  };
  return writeAndCreateEvent(context, 'reports/report', { reportId: 'report' }, report);
}

export async function openReport(context, targetType) {
  await snapshotReport(context, await writeReport(context, targetType));
}

export async function readModerationActions({ firestore }) {
  const { docs } = await firestore.collection('moderationActions').orderBy('createdAt').get();
  return docs.map((action) => action.data());
}
