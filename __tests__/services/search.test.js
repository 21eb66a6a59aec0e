import {
  findDuplicates,
  searchItems,
  searchItemsAndPeople,
  searchPeople,
} from '../../services/search';
import { addArtist, addIndexedItem, addPlace } from '../support/indexedItems';
import { createMember, createUniqueWord } from '../support/members';
import { waitForDocument } from '../support/serverDocuments';

let member;

beforeEach(async () => {
  member = await createMember();
});

async function searchTitles(text, category) {
  const { items } = await searchItems(member, { text, category });
  return items.map((item) => item.title);
}

async function findDuplicateTitles(type, ...titles) {
  const items = await findDuplicates(member, { type, titles });
  return items.map((item) => item.title);
}

function addWorks(titles, fields) {
  return Promise.all(titles.map((title) => addIndexedItem(member, { title, ...fields })));
}

async function createIndexedMember(displayName) {
  const person = await createMember(displayName);
  await waitForDocument(`users/${person.userId}`, (user) => user.searchTerms);
  return person;
}

describe('with well-known titles', () => {
  beforeAll(async () => {
    member = await createMember();
    const [rulfoId] = await Promise.all(
      ['Juan Rulfo', 'The The', 'Stanisław Lem'].map((name) => addArtist(member, name)),
    );
    await Promise.all([
      addWorks(['Pedro Páramo'], { creatorIds: [rulfoId] }),
      addWorks(['銀河鉄道の夜', "Howl's Moving Castle", 'It', 'It Follows', 'The Theory of It']),
      addWorks(['÷', '+'], { subtype: 'music' }),
    ]);
  });

  test.each([
    ['pedro paramo', 'Pedro Páramo'],
    ['鉄道', '銀河鉄道の夜'],
    ['the the', 'The The'],
    ['it', 'It'],
    ['howls', "Howl's Moving Castle"],
    ["howl's", "Howl's Moving Castle"],
    ['howl’s', "Howl's Moving Castle"],
    ['rulfo ped', 'Pedro Páramo'],
    ['÷', '÷'],
    ['+', '+'],
  ])('%s finds %s first', async (text, title) => {
    const [firstTitle] = await searchTitles(text);

    expect(firstTitle.replace('’', "'")).toBe(title);
  });

  test('÷ is no duplicate of +', async () => {
    expect(new Set(await findDuplicateTitles('work', '÷'))).toEqual(new Set(['÷']));
  });

  test('Stanislaw Lem is a duplicate of Stanisław Lem', async () => {
    expect(await findDuplicateTitles('artist', 'Stanislaw Lem')).toContain('Stanisław Lem');
  });
});

test('pages reach every match, after an exact other title', async () => {
  const word = createUniqueWord();
  const titles = Array.from({ length: 22 }, (_, index) => `Volume ${index} of ${word}`);
  const [[translationId], volumeIds] = await Promise.all([
    addWorks(['A translated title that is longer than the others'], { alternateTitles: [word] }),
    addWorks(titles),
  ]);

  const firstPage = await searchItems(member, { text: word });
  const secondPage = await searchItems(member, { text: word }, firstPage.nextCursor);

  expect(firstPage.rows[0]).toBe(translationId);
  expect(new Set([...firstPage.rows, ...secondPage.rows])).toEqual(
    new Set([translationId, ...volumeIds]),
  );
  expect(secondPage.nextCursor).toBeNull();
});

test('a category keeps only its own items', async () => {
  const word = createUniqueWord();
  await Promise.all([
    addWorks([`${word} book`]),
    addWorks([`${word} game`], { subtype: 'other' }),
    addPlace(member, { title: `${word} beach`, subtype: 'other' }),
  ]);

  expect(await searchTitles(word, 'book')).toEqual([`${word} book`]);
  expect(await searchTitles(word, 'other')).toEqual([`${word} game`]);
  expect(await searchTitles(word, 'place')).toEqual([`${word} beach`]);
});

test.each(['', '   ', '\u200b'])('the blank text %j finds nothing', async (text) => {
  expect((await searchItemsAndPeople(member, text)).rows).toEqual([]);
});

test('the owner of a handle comes before a member who has it as a name', async () => {
  const owner = await createIndexedMember('Owner');
  const namesake = await createIndexedMember(owner.handle);

  const { rows } = await searchPeople(member, { text: `@${owner.handle.toUpperCase()}` });

  expect(rows).toEqual([owner.userId, namesake.userId]);
});

test('people come between exact titles and other matches', async () => {
  const word = createUniqueWord();
  const [[exactId, partialId], person] = await Promise.all([
    addWorks([word, `${word} returns`]),
    createIndexedMember(`Inês ${word}`),
  ]);

  const { rows } = await searchItemsAndPeople(member, word);

  expect(rows.map(({ id }) => id)).toEqual([exactId, person.userId, partialId]);
});

test('other titles count in the duplicate check, on either side', async () => {
  const [title, originalTitle] = [createUniqueWord(), createUniqueWord()];
  await addWorks([title], { alternateTitles: [originalTitle] });

  expect(await findDuplicateTitles('work', originalTitle)).toEqual([title]);
  expect(await findDuplicateTitles('work', createUniqueWord(), title)).toEqual([title]);
});

test('a duplicate may differ by an article or a subtitle, but not by a word', async () => {
  const word = createUniqueWord();
  await addWorks([`${word}: A Novel`, `The ${word}`, `${word} Messiah`]);

  expect(new Set(await findDuplicateTitles('work', word))).toEqual(
    new Set([`${word}: A Novel`, `The ${word}`]),
  );
});
