import { CATEGORY_FILTERS } from '../../constants/itemKinds';
import { SAVE_STATUS_LABELS } from '../../constants/saveStatuses';

test('every category has words for its planned and done marks', () => {
  const categories = CATEGORY_FILTERS.map(({ value }) => value);

  expect(Object.keys(SAVE_STATUS_LABELS).sort()).toEqual(categories.sort());
});

test.each([
  ['book', 'planned', 'Want to read'],
  ['movie', 'done', 'Watched'],
  ['place', 'done', 'Been there'],
])('a %s that is %s reads "%s"', (category, saveStatus, expected) => {
  expect(SAVE_STATUS_LABELS[category][saveStatus]).toBe(expected);
});
