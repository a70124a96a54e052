import { sortDocuments } from '../sorting';

const DOCUMENTS = [
  { title: 'tax 10', expiryDate: '2027-02-01', createdAt: '2027-01-01T10:00:00Z' },
  { title: 'École', expiryDate: null, createdAt: '2027-01-02T10:00:00Z' },
  { title: 'Tax 9', expiryDate: '2027-03-01', createdAt: '2027-01-03T10:00:00Z' },
];

test.each([
  ['title', ['École', 'Tax 9', 'tax 10']],
  ['expiry', ['tax 10', 'Tax 9', 'École']],
  ['newest', ['Tax 9', 'École', 'tax 10']],
])('documents sort by %s', (order, expectedTitles) => {
  expect(sortDocuments(DOCUMENTS, order).map(({ title }) => title)).toEqual(expectedTitles);
});
