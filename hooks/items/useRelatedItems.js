import { fetchArtistEvents, fetchArtistWorks, fetchUpcomingEvents } from '../../services/itemLists';
import { usePagedQuery } from '../usePagedQuery';

const FETCHERS = {
  works: fetchArtistWorks,
  events: fetchArtistEvents,
  upcomingEvents: fetchUpcomingEvents,
};

/** Lists item ids: the `works` or `events` of an artist, or the `upcomingEvents` of a place. */
export function useRelatedItems(itemId, relation) {
  return usePagedQuery({
    queryKey: ['items', relation, itemId],
    fetchPage: (backend, cursor) => FETCHERS[relation](backend, itemId, cursor),
  });
}
