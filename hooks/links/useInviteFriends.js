import { getShareUrl } from '../../utils/links';
import { useRuntime } from '../useRuntime';
import { useShareSheet } from './useShareSheet';

/** Returns a function that shares an invitation with a link to the member's profile. */
export function useInviteFriends() {
  const { config, userId } = useRuntime();
  const { shareText } = useShareSheet();
  const url = getShareUrl(config, { type: 'profile', id: userId });
  return () =>
    shareText(`Join me on Foyer, where we pass on the books, films and music we love.\n${url}`);
}
