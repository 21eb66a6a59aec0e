import { describeError } from '../../utils/errors';
import EmptyState from './EmptyState';
import { SkeletonGroup } from './Skeletons';

/** Shows why a query has no content: `loading`, `offline`, `error` or `unavailable`. */
export default function QueryState({ status, error, onRetry, skeleton, isCompact }) {
  if (status === 'loading') return <SkeletonGroup>{skeleton}</SkeletonGroup>;
  const states = {
    offline: {
      icon: 'cloud-offline-outline',
      title: 'You’re offline',
      message: 'This will load as soon as you’re connected again.',
    },
    unavailable: {
      icon: 'eye-off-outline',
      title: 'Not available',
      message: 'This may be private, or it may no longer exist.',
    },
    error: {
      icon: 'alert-circle-outline',
      title: 'This didn’t load',
      message: describeError(error),
      action: { title: 'Retry', onPress: () => onRetry() },
    },
  };
  return <EmptyState {...states[status]} isCompact={isCompact} />;
}
