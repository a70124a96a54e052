import { IDENTITY } from '../../../test/kit/sampleKit';
import { formatShortKitId, getBuildDate, getKitFileName } from '../identity';

test('the short kit ID is the first eight digits', () => {
  expect(formatShortKitId(IDENTITY.kitId)).toBe('3F9A-2C71');
});

test.each(['2027-01-08T23:30:00-08:00', '2027-01-08T00:30:00+13:00'])(
  'the build date of %s is the owner’s date',
  (builtAt) => {
    expect(getBuildDate(builtAt)).toBe('2027-01-08');
  },
);

test('the file name has the build date and the short kit ID', () => {
  expect(getKitFileName(IDENTITY)).toBe('family-kit-2027-01-08-3f9a2c71.afterme');
});
