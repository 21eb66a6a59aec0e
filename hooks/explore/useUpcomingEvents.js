import { fetchUpcomingEventPage } from '../../services/explore';
import { usePagedQuery } from '../usePagedQuery';

export function useUpcomingEvents() {
  return usePagedQuery({ queryKey: ['explore', 'events'], fetchPage: fetchUpcomingEventPage });
}
