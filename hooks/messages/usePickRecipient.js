import { CONVERSATIONS_CACHE_KEY, FOLLOWEES_CACHE_KEY, getOtherUserId } from '../../utils/messages';
import { useRuntime } from '../useRuntime';
import { useOpenForResult } from '../useScreens';

/** Returns a function that opens the people picker and resolves with a user id, or undefined. */
export function usePickRecipient() {
  const { userId, cache } = useRuntime();
  const openForResult = useOpenForResult();
  return async function pickRecipient(title) {
    const conversations = cache.getRows(CONVERSATIONS_CACHE_KEY) ?? [];
    const leadingIds = [
      ...conversations.map((conversation) => getOtherUserId(conversation, userId)),
      ...(cache.getRows(FOLLOWEES_CACHE_KEY) ?? []),
    ];
    const userIds = await openForResult('PeoplePicker', { title, maxCount: 1, leadingIds });
    return userIds?.[0];
  };
}
