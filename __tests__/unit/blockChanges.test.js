import { createStore } from 'zustand/vanilla';

import { watchBlockChanges } from '../../stores/blockChanges';
import { createEntityStore } from '../../stores/entities';

const OWN_BLOCK = { blockerId: 'ana', blockedId: 'ben' };
const INCOMING_BLOCK = { blockerId: 'ben', blockedId: 'ana' };

function startWatching(blocks) {
  const account = createStore(() => ({ blocks }));
  const entities = createEntityStore();
  const queryClient = { invalidateQueries: jest.fn() };
  entities.mergeEntities({ users: ['ben', 'cy'].map((id) => ({ id, isFollowed: true })) });
  watchBlockChanges({ account, entities, queryClient });
  return { account, entities, queryClient };
}

test.each([
  ['the member blocks', [], [OWN_BLOCK]],
  ['the member is blocked', [], [INCOMING_BLOCK]],
  ['the member unblocks', [OWN_BLOCK], []],
])('clears the follow flag and reloads queries when %s', (_, blocksBefore, blocks) => {
  const { account, entities, queryClient } = startWatching(blocksBefore);

  account.setState({ blocks });

  expect(entities.getEntity('users', 'ben').isFollowed).toBe(false);
  expect(entities.getEntity('users', 'cy').isFollowed).toBe(true);
  expect(queryClient.invalidateQueries).toHaveBeenCalledTimes(1);
});

test('reloads nothing when the server repeats the stored blocks', () => {
  const { account, queryClient } = startWatching([OWN_BLOCK]);

  account.setState({ blocks: [{ ...OWN_BLOCK }] });

  expect(queryClient.invalidateQueries).not.toHaveBeenCalled();
});

test('creates no entity for a blocked member who is not loaded', () => {
  const { account, entities } = startWatching([]);

  account.setState({ blocks: [{ blockerId: 'ana', blockedId: 'dee' }] });

  expect(entities.getEntity('users', 'dee')).toBeUndefined();
});
