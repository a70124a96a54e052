import { createSearchEntry, searchEntries } from '../search';

const ENTRIES = [
  { title: 'Letter', notes: 'Read it with the will', originalLocation: 'Hauptstraße 4' },
  { title: 'Renée’s will', notes: '', originalLocation: 'Łódź' },
].map(createSearchEntry);

const findTitles = (query) => searchEntries(ENTRIES, query).map(({ title }) => title);

test.each([
  ['RENEE', ['Renée’s will']],
  ["renée's", ['Renée’s will']],
  ['lodz', ['Renée’s will']],
  ['strasse', ['Letter']],
  ['read  letter', ['Letter']],
  ['.*', []],
])('searching for %j finds %j', (query, expectedTitles) => {
  expect(findTitles(query)).toEqual(expectedTitles);
});

test('title matches come first', () => {
  expect(findTitles('will')).toEqual(['Renée’s will', 'Letter']);
});
