import { useShareSheet } from '../../hooks/links/useShareSheet';
import { useRuntime } from '../../hooks/useRuntime';
import { buildCalendarFile } from '../../utils/calendarFile';
import { getShareUrl } from '../../utils/links';

/** Returns `getCalendarAction(item)`: a `showMenu` action for an event, otherwise null. */
export function useCalendarAction() {
  const { config, entities } = useRuntime();
  const { shareFile } = useShareSheet();

  function shareEvent(item) {
    const venue = entities.getEntity('items', item.venueId);
    const url = getShareUrl(config, { type: 'item', id: item.id });
    return shareFile(buildCalendarFile(item, { venue, url }));
  }

  return (item) =>
    item.type === 'event'
      ? { icon: 'calendar-outline', title: 'Add to calendar', onPress: () => shareEvent(item) }
      : null;
}
