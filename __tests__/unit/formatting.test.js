import { handleSchema } from '../../functions/shared/schemas/profile';
import { getCoverDesign } from '../../utils/covers';
import { formatAge } from '../../utils/dates';
import { formatCount } from '../../utils/text';

test.each([
  ['Ines', 'ines'],
  [' @ines ', 'ines'],
  ['ｉｎｅｓ', 'ines'],
  ['__a__', '__a__'],
  ['____', '____'],
])('the handle %j is stored as %j', (typedHandle, expected) => {
  expect(handleSchema.parse(typedHandle)).toBe(expected);
});

test.each(['ab', 'a'.repeat(21), 'inês', 'two words'])(
  'the handle %j is refused',
  (typedHandle) => {
    expect(handleSchema.safeParse(typedHandle).success).toBe(false);
  },
);

test.each([
  [undefined, '0'],
  [-1, '0'],
  [999, '999'],
  [1_299, '1.2K'],
  [999_999, '999K'],
  [3_400_000, '3.4M'],
])('the count %p reads %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

test.each([
  [-5, 'now'],
  [12, '12 min'],
  [190, '3 h'],
  [2 * 1440, '2 d'],
  [8 * 1440, '7 Jun'],
  [365 * 1440, '15 Jun 2025'],
])('an age of %i minutes reads %s', (minutes, expected) => {
  const now = new Date(2026, 5, 15, 12).getTime();

  expect(formatAge(now - minutes * 60_000, now)).toBe(expected);
});

test('an id keeps its cover from one release to the next', () => {
  expect(getCoverDesign('pedro-paramo')).toMatchObject({
    motifName: 'arch',
    palette: { background: '#EBD0FF' },
  });
});
