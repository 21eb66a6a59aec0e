import { LIMITS } from '../functions/shared/limits';
import { formatQuantity } from './text';

export const LIST_FULL_MESSAGE = `This list is full: a list holds up to ${LIMITS.listEntries} items.`;

export const LIST_VISIBILITIES = {
  public: {
    label: 'Public',
    icon: 'globe-outline',
    hint: 'Other members can find it on your profile and in Explore.',
  },
  private: { label: 'Private', icon: 'lock-closed-outline', hint: 'Only you can see it.' },
};

/** Returns the line below a list's title, such as "9 items · Private". */
export function getListSummary({ entryCount, visibility }) {
  const quantity = formatQuantity(entryCount, 'item');
  return visibility === 'private' ? `${quantity} · Private` : quantity;
}
