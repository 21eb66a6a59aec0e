import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns/subMinutes';
import { doc, getDoc } from 'firebase/firestore';

import { getHandleId } from '../../functions/shared/ids';
import { setFollowed } from '../../services/follows';
import { createItem } from '../../services/items';
import { appendListEntry } from '../../services/listEntries';
import { createList } from '../../services/lists';
import { createProfile } from '../../services/profiles';
import { createReport } from '../../services/safety';
import { callFunction } from '../../services/requests';
import { setSaved } from '../../services/saves';
import { setThanked } from '../../services/thanks';
import { getServerFirestore, writeAsServer } from '../emulators/writeAsServer';
import { DEMO_LISTS, DEMO_MESSAGES, DEMO_POSTS, DEMO_REPORTS, DEMO_SAVES } from './activity';
import { DEMO_ITEM_GROUPS } from './items';
import { DEMO_MEMBERS, getDemoAddress } from './members';
import { signInWithCode } from './signInWithCode';

const [MODERATOR] = DEMO_MEMBERS;

async function seedMembers(profile) {
  const members = {};
  for (const { handle, displayName, bio, artistIds = [] } of DEMO_MEMBERS) {
    const member = await signInWithCode(profile, getDemoAddress(handle));
    await createProfile(member, { handle, displayName });
    await writeAsServer(profile, `users/${member.userId}`, { bio, featuredArtistIds: artistIds });
    members[handle] = member;
  }
  await writeAsServer(profile, `accounts/${members[MODERATOR.handle].userId}`, {
    role: 'moderator',
  });
  for (const { handle, follows } of DEMO_MEMBERS) {
    for (const followee of follows)
      await setFollowed(members[handle], members[followee].userId, true);
  }
  return members;
}

async function seedThanks(members, handles, target) {
  for (const handle of handles) await setThanked(members[handle], target, true);
}

/** Posts and comments are written as the server, because the rules refuse a date in the past. */
async function seedPost(profile, members, demoPost) {
  const { id, author, age, recipients = [], thankedBy = [], comments = [], ...fields } = demoPost;
  const getCommonFields = (handle, minutes) => ({
    authorId: members[handle].userId,
    status: 'published',
    createdAt: subMinutes(Date.now(), minutes),
    editedAt: null,
  });
  await writeAsServer(profile, `posts/${id}`, {
    kind: 'post',
    itemId: null,
    topic: null,
    answersRequestId: null,
    recipientIds: recipients.map((handle) => members[handle].userId),
    isPublic: recipients.length === 0,
    ...getCommonFields(author, age),
    ...fields,
  });
  await seedThanks(members, thankedBy, { targetType: 'post', targetId: id });
  for (const [index, [commenter, text, commentThankedBy]] of comments.entries()) {
    const targetId = `${id}-comment-${index}`;
    await writeAsServer(profile, `comments/${targetId}`, {
      postId: id,
      text,
      ...getCommonFields(commenter, age / (index + 2)),
    });
    await seedThanks(members, commentThankedBy, { targetType: 'comment', targetId });
  }
}

async function seedList(members, { id, owner, itemIds, ...fields }) {
  await createList(members[owner], id, { visibility: 'public', ...fields });
  for (const itemId of itemIds) await appendListEntry(members[owner], id, itemId);
}

export async function checkIsSeeded(profile) {
  const claim = await getDoc(
    doc(getServerFirestore(profile), 'handles', getHandleId(MODERATOR.handle)),
  );
  return claim.exists();
}

/** Fills running emulators with the demo community, and returns each member's backend by handle. */
export async function seedCommunity(profile) {
  const members = await seedMembers(profile);
  for (const { id, ...fields } of DEMO_ITEM_GROUPS.flat())
    await createItem(members.ines, id, fields);
  for (const post of DEMO_POSTS) await seedPost(profile, members, post);
  for (const [handle, itemIds] of Object.entries(DEMO_SAVES)) {
    for (const itemId of itemIds) await setSaved(members[handle], itemId, true);
  }
  for (const list of DEMO_LISTS) await seedList(members, list);
  for (const [sender, recipient, content] of DEMO_MESSAGES) {
    await callFunction(members[sender], 'sendMessage', {
      messageId: randomUUID(),
      recipientId: members[recipient].userId,
      ...content,
    });
  }
  for (const { id, reporter, ...report } of DEMO_REPORTS)
    await createReport(members[reporter], id, report);
  return members;
}
