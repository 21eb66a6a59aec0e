import { fetchIsThanked } from '../../services/thanks';
import { useServerQuery } from '../useServerQuery';

/** Loads `isThanked` for a post that was opened by id; a listed post arrives with it. */
export function useLoadThankFlag({ id, isThanked }) {
  useServerQuery({
    queryKey: ['posts', 'thankFlag', id],
    fetchData: async (backend) => ({
      posts: [{ id, isThanked: await fetchIsThanked(backend, id) }],
    }),
    isEnabled: isThanked === undefined,
  });
}
