import fc from 'fast-check';

import { LIMITS } from '../../functions/shared/limits';
import { LIST_POSITION_STEP } from '../../functions/shared/lists';
import { getPositionAfter, mergeEntries, planMove } from '../../utils/listOrder';

const getIds = (entries) => entries.map(({ id }) => id);

function buildEntries(positions) {
  return positions.map((position, index) => ({ id: `item-${index}`, position }));
}

const operationArbitrary = fc.record({
  type: fc.constantFrom('add', 'move', 'move', 'remove'),
  from: fc.nat(),
  to: fc.nat(),
});

// Adjacent and equal positions exhaust a gap, which halving the full step would rarely do.
const positionsArbitrary = fc.array(fc.integer({ min: -4, max: 4 }), { maxLength: 8 });

test('any sequence of add, move and remove gives the order of a plain array', () => {
  const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 200, size: 'max' });
  const property = fc.property(positionsArbitrary, operationsArbitrary, (positions, operations) => {
    let entries = mergeEntries([], buildEntries(positions));
    const expectedIds = getIds(entries);

    operations.forEach(({ type, from, to }, operationIndex) => {
      const { length } = expectedIds;
      if (type === 'add' || length === 0) {
        const id = `added-${operationIndex}`;
        expectedIds.push(id);
        entries = mergeEntries(entries, [{ id, position: getPositionAfter(entries.at(-1)) }]);
        return;
      }
      const [id] = expectedIds.splice(from % length, 1);
      if (type === 'move') {
        expectedIds.splice(to % length, 0, id);
        entries = mergeEntries(entries, planMove(entries, id, to % length));
      } else {
        entries = entries.filter((entry) => entry.id !== id);
      }
    });

    expect(getIds(entries)).toEqual(expectedIds);
    expect(entries.every(({ position }) => Number.isSafeInteger(position))).toBe(true);
  });

  fc.assert(property, { seed: 5, numRuns: 300 });
});

test.each([0, 250, 499])('a move to index %i of a full list changes one entry', (toIndex) => {
  const positions = Array.from({ length: LIMITS.listEntries }, (_, i) => i * LIST_POSITION_STEP);

  expect(getIds(planMove(buildEntries(positions), 'item-100', toIndex))).toEqual(['item-100']);
});

test('a move into an exhausted gap renumbers the list', () => {
  expect(planMove(buildEntries([0, 1, 2]), 'item-2', 1)).toEqual([
    { id: 'item-0', position: 0 },
    { id: 'item-2', position: LIST_POSITION_STEP },
    { id: 'item-1', position: 2 * LIST_POSITION_STEP },
  ]);
});

test('a move of an entry that was removed meanwhile changes nothing', () => {
  expect(planMove(buildEntries([0, 10]), 'removed', 0)).toEqual([]);
});
