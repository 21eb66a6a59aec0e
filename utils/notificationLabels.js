const ICONS = {
  follow: 'person-add',
  comment: 'chatbubble',
  thank: 'heart',
  suggestion: 'gift',
  answer: 'bulb',
  message: 'paper-plane',
};

export function getNotificationIcon({ type }) {
  return ICONS[type];
}

/** Returns the sentence that follows the actor's name. */
export function describeNotification({ type, userId, targetId, postId, postAuthorId }) {
  const phrases = {
    follow: 'started following you',
    comment: postAuthorId === userId ? 'commented on your post' : 'also commented on a post',
    thank: `thanked you for your ${targetId === postId ? 'post' : 'comment'}`,
    suggestion: 'suggested something to you',
    answer: 'answered your request',
    message: 'sent you a message',
  };
  return phrases[type];
}

/** Returns `[screenName, params]`. */
export function getNotificationRoute({ type, actorId, targetId, postId }) {
  if (type === 'follow') return ['Profile', { userId: actorId }];
  if (type === 'message') return ['Thread', { userId: actorId }];
  return ['Post', targetId === postId ? { postId } : { postId, commentId: targetId }];
}
