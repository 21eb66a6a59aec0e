import * as entityHooks from '../../../hooks/useEntities';

const LOADING_HOOK_NAMES = { users: 'useUser', items: 'useItem' };

/** Every card and row reads its entity on each render. Returns a getter of the ids read since. */
export function recordRenders(kind) {
  const entitySpy = jest.spyOn(entityHooks, 'useEntity');
  const loadingSpy = LOADING_HOOK_NAMES[kind] && jest.spyOn(entityHooks, LOADING_HOOK_NAMES[kind]);
  return () => {
    const readIds = entitySpy.mock.calls.filter((call) => call[0] === kind).map(([, id]) => id);
    const loadedIds = loadingSpy?.mock.calls.map(([id]) => id) ?? [];
    return [...new Set([...readIds, ...loadedIds])];
  };
}
