import { useShareSheet } from '../../hooks/links/useShareSheet';
import { useRuntime } from '../../hooks/useRuntime';
import { getShareUrl } from '../../utils/links';

/**
 * Returns `getShareAction({ type, id, title? })`, which builds a `showMenu` action. `type` is
 * `item`, `post`, `list` or `profile`; `title` precedes the link in the shared text.
 */
export function useShareAction() {
  const { config } = useRuntime();
  const { shareText } = useShareSheet();
  return ({ type, id, title }) => ({
    icon: 'share-outline',
    title: 'Share',
    onPress: () => shareText([title, getShareUrl(config, { type, id })].filter(Boolean).join('\n')),
  });
}
