import { useCanWrite } from '../../hooks/useAccount';
import { useOpenScreen } from '../../hooks/useScreens';

const EMPTY_STATES = {
  posts: {
    icon: 'albums-outline',
    title: 'No posts yet',
    ownMessage: 'Start with the last thing you loved.',
    ownAction: { title: 'Post something', route: ['Compose', { kind: 'post' }] },
  },
  lists: {
    icon: 'list-outline',
    title: 'No lists yet',
    ownMessage: 'Gather things that belong together.',
    ownAction: { title: 'Make a list', route: ['ListEditor'] },
  },
  suggestions: {
    icon: 'gift-outline',
    title: 'No suggestions yet',
    ownMessage: 'Know just the thing for someone?',
    ownAction: { title: 'Suggest something', route: ['Compose', { kind: 'suggestion' }] },
  },
  received: {
    icon: 'gift-outline',
    title: 'Nothing for you yet',
    ownMessage: 'Suggestions addressed to you are kept here.',
    ownAction: { title: 'Ask for suggestions', route: ['Compose', { kind: 'request' }] },
  },
};

/** Returns EmptyState's props for a profile tab. Only the member's own profile offers an action. */
export function useProfileEmptyState(tab, isOwn) {
  const openScreen = useOpenScreen();
  const canWrite = useCanWrite();
  const { icon, title, ownMessage, ownAction } = EMPTY_STATES[tab];
  if (!isOwn) return { icon, title, message: 'Whatever they share will show up here.' };
  const action = {
    title: ownAction.title,
    isDisabled: !canWrite,
    onPress: () => openScreen(...ownAction.route),
  };
  return { icon, title, message: ownMessage, action };
}
