import { callInTimeZone } from '../../../test/timeZones';
import { getFreshness } from '../freshness';

const UNDATED = {
  expiryDate: null,
  reviewIntervalMonths: null,
  lastReviewedAt: '2020-01-01T12:00:00Z',
};

const EXPIRY_CASES = [
  { today: '2027-01-08', expiryDate: '2027-01-07', expected: 'expired' },
  { today: '2027-01-08', expiryDate: '2027-01-08', expected: 'expiring' },
  { today: '2027-01-08', expiryDate: '2027-02-07', expected: 'expiring' },
  { today: '2027-01-08', expiryDate: '2027-02-08', expected: 'current' },
  { today: '2027-03-10', expiryDate: '2027-04-09', expected: 'expiring' },
  { today: '2027-03-10', expiryDate: '2027-04-10', expected: 'current' },
  { today: '2027-10-15', expiryDate: '2027-11-14', expected: 'expiring' },
  { today: '2027-10-15', expiryDate: '2027-11-15', expected: 'current' },
  { today: '2028-01-30', expiryDate: '2028-02-29', expected: 'expiring' },
  { today: '2028-01-30', expiryDate: '2028-03-01', expected: 'current' },
];

const REVIEW_CASES = [
  { reviewedAt: '2027-01-08T00:10', months: 6, today: '2027-07-08', expected: 'current' },
  { reviewedAt: '2027-01-08T23:50', months: 6, today: '2027-07-09', expected: 'review' },
  { reviewedAt: '2026-12-31T12:00', months: 6, today: '2027-06-30', expected: 'current' },
  { reviewedAt: '2026-12-31T12:00', months: 6, today: '2027-07-01', expected: 'review' },
  { reviewedAt: '2028-02-29T12:00', months: 12, today: '2029-02-28', expected: 'current' },
  { reviewedAt: '2028-02-29T12:00', months: 12, today: '2029-03-01', expected: 'review' },
];

describe.each([
  { timeZone: 'Pacific/Pago_Pago', januaryOffset: '-11:00' },
  { timeZone: 'Pacific/Kiritimati', januaryOffset: '+14:00' },
  { timeZone: 'Europe/London', januaryOffset: '+00:00' },
])('in $timeZone', ({ timeZone, januaryOffset }) => {
  const getResults = (argumentLists) =>
    callInTimeZone(timeZone, require.resolve('../freshness'), 'getFreshness', argumentLists);

  test('a document is expiring from day 30 to its last day, across clock changes', () => {
    const results = getResults(
      EXPIRY_CASES.map(({ expiryDate, today }) => [{ ...UNDATED, expiryDate }, today]),
    );

    expect(results).toEqual(EXPIRY_CASES.map(({ expected }) => expected));
  });

  test('a review is due the day after its interval ends, at month ends too', () => {
    const results = getResults(
      REVIEW_CASES.map(({ reviewedAt, months, today }) => [
        {
          ...UNDATED,
          reviewIntervalMonths: months,
          lastReviewedAt: `${reviewedAt}${januaryOffset}`,
        },
        today,
      ]),
    );

    expect(results).toEqual(REVIEW_CASES.map(({ expected }) => expected));
  });
});

test('expiring takes precedence over review', () => {
  expect(
    getFreshness({ ...UNDATED, expiryDate: '2027-01-20', reviewIntervalMonths: 6 }, '2027-01-08'),
  ).toBe('expiring');
});

test('a document without dates is current', () => {
  expect(getFreshness(UNDATED, '2027-01-08')).toBe('current');
});
