import { createEmptyDocumentForm, documentFormSchema, suggestTitle } from '../documents';

const VALID_FORM = { ...createEmptyDocumentForm('legal'), title: 'Will' };

test.each([
  ['last_will.pdf', 'Last will'],
  ['car-insurance-2026-03-01.PDF', 'Car insurance 2026-03-01'],
  ['Anne-Marie passport.jpeg', 'Anne-Marie passport'],
  ['Policy no. 12.345', 'Policy no. 12.345'],
  ['cafe\u0301.png', 'Café'],
  [`${'😀'.repeat(90)}.pdf`, '😀'.repeat(80)],
])('the file name %s suggests its title', (fileName, expectedTitle) => {
  expect(suggestTitle(fileName)).toBe(expectedTitle);
});

test.each([
  ['title', 80],
  ['originalLocation', 200],
  ['notes', 2000],
])('%s holds at most %i characters', (field, limit) => {
  const isAccepted = (length) =>
    documentFormSchema.safeParse({ ...VALID_FORM, [field]: '😀'.repeat(length) }).success;

  expect([isAccepted(limit), isAccepted(limit + 1)]).toEqual([true, false]);
});
