import { POST_KIND_LABELS } from '../../constants/postKinds';
import { useRuntime } from '../../hooks/useRuntime';
import { useOpenScreen } from '../../hooks/useScreens';
import { useOptimisticWrite } from '../../hooks/useToggles';
import { DELETED_POST_FIELDS, deletePost } from '../../services/posts';
import { useShareAction } from '../links/useShareAction';
import { useOverlays } from '../overlays/useOverlays';
import { useContentActions } from './useContentActions';

/** Returns a function that opens the menu of a post. */
export function usePostMenu() {
  const { backend, entities } = useRuntime();
  const { showMenu } = useOverlays();
  const getContentActions = useContentActions('post');
  const getShareAction = useShareAction();
  const openScreen = useOpenScreen();
  const writeOptimistically = useOptimisticWrite();

  function removePost(id) {
    return writeOptimistically({
      kind: 'posts',
      id,
      fields: DELETED_POST_FIELDS,
      write: () => deletePost(backend, id),
      staleQueryKey: ['explore'],
    });
  }

  return function showPostMenu(post) {
    const { id, kind, topic, itemId, isPublic } = post;
    const kindTitle = POST_KIND_LABELS[kind].title;
    const title = topic ?? entities.getEntity('items', itemId)?.title ?? kindTitle;
    showMenu(kindTitle, [
      isPublic && getShareAction({ type: 'post', id, title }),
      ...getContentActions(post, {
        warning: 'Its comments go with it. This can’t be undone.',
        onEdit: () => openScreen('Compose', { postId: id }),
        onDelete: () => removePost(id),
      }),
    ]);
  };
}
