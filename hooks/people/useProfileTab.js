import { useUserLists } from '../lists/useUserLists';
import { usePostList } from '../posts/usePostList';

function getPostRequest(userId, tab) {
  if (tab === 'received') return { source: 'received' };
  const kinds = tab === 'suggestions' ? ['suggestion'] : ['post', 'request'];
  return { source: 'author', sourceId: userId, kinds };
}

/** Loads only the selected tab: `posts`, `lists`, `suggestions` or `received`. */
export function useProfileTab(userId, tab) {
  const posts = usePostList(getPostRequest(userId, tab), {
    isEnabled: tab !== 'lists',
    staleTime: 0,
  });
  const lists = useUserLists(userId, { isEnabled: tab === 'lists' });
  return tab === 'lists' ? lists : posts;
}
