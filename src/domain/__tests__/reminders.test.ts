import { callInTimeZone } from '../../../test/timeZones';
import { addCalendarDays } from '../../utils/dates';
import { deriveReminders, parseReminderId } from '../reminders';

const NOW = new Date(2027, 0, 8, 12);
const KIT = { id: 'kit', vaultId: 'vault', builtAt: '2027-01-01T10:00:00Z', staleAt: null };

function createSources(expiryDates, kits = []) {
  return {
    documents: expiryDates.map((expiryDate) => ({
      id: expiryDate,
      vaultId: 'vault',
      expiryDate,
      reviewIntervalMonths: null,
    })),
    kits,
    reminderHour: 9,
  };
}

function deriveTimes(sources, now = NOW) {
  return deriveReminders(sources, now).map(({ timestamp }) => new Date(timestamp));
}

test.each([
  ['Pacific/Pago_Pago', '2027-03-11T09:00-11:00', '2027-04-09T09:00-11:00'],
  ['Pacific/Kiritimati', '2027-03-11T09:00+14:00', '2027-04-09T09:00+14:00'],
  ['Europe/London', '2027-03-11T09:00+00:00', '2027-04-09T09:00+01:00'],
])(
  'in %s reminders come 30 days and 1 day before expiry, at the local hour',
  (timeZone, ...expectedTimes) => {
    const [reminders] = callInTimeZone(
      timeZone,
      require.resolve('../reminders'),
      'deriveReminders',
      [[createSources(['2027-04-10']), NOW]],
    );

    expect(reminders.map(({ timestamp }) => timestamp)).toEqual(expectedTimes.map(Date.parse));
  },
);

test('29 February counts as a day', () => {
  expect(deriveTimes(createSources(['2028-03-01']))).toEqual([
    new Date(2028, 0, 31, 9),
    new Date(2028, 1, 29, 9),
  ]);
});

test('a review has a reminder on the day that it becomes due', () => {
  const dates = { expiryDate: null, reviewIntervalMonths: 6, lastReviewedAt: NOW.toISOString() };

  expect(deriveTimes({ ...createSources([]), documents: [dates] })).toEqual([
    new Date(2027, 6, 9, 9),
  ]);
});

test('no reminder is in the past', () => {
  expect(deriveTimes(createSources(['2027-01-09', '2027-01-28']))).toEqual([
    new Date(2027, 0, 27, 9),
  ]);
});

test('only the earliest 50 are kept', () => {
  const expiryDates = Array.from({ length: 40 }, (_, index) =>
    addCalendarDays('2027-06-01', index * 60),
  );
  const reminders = deriveReminders(createSources([...expiryDates].reverse()), NOW);

  expect(reminders).toHaveLength(50);
  expect(parseReminderId(reminders[49].id).recordId).toBe(expiryDates[24]);
});

test('a current kit has a reminder on its 180th day', () => {
  expect(deriveTimes(createSources([], [KIT]))).toEqual([new Date(2027, 5, 30, 9)]);
});

test('a kit that changes made stale has a reminder at the next reminder hour', () => {
  expect(deriveTimes(createSources([], [{ ...KIT, staleAt: NOW.toISOString() }]))).toEqual([
    new Date(2027, 0, 9, 9),
  ]);
});

test('the kit reminder is not repeated once its time has passed', () => {
  expect(
    deriveTimes(createSources([], [{ ...KIT, staleAt: NOW.toISOString() }]), new Date(2027, 0, 10)),
  ).toEqual([]);
});
