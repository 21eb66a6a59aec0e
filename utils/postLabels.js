import { formatQuantity, isolateText } from './text';
import { getDisplayName } from './userLabels';

/** Names who a suggestion is addressed to. Without `recipient`, the viewer is named. */
export function describeAudience(recipientCount, recipient) {
  const name = recipient && isolateText(getDisplayName(recipient));
  if (recipientCount === 1) return `Only ${name ?? 'you'}`;
  return `${name ?? 'You'} and ${formatQuantity(recipientCount - 1, 'other')}`;
}
