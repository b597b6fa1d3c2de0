import {
  addCalendarDays,
  addCalendarMonths,
  combineDateAndTime,
  countDaysBetween,
  formatIsoDate,
  formatTimeOfDay,
  isValidIsoDate,
} from './calendarDate';

// The 2027 clock changes of Berlin (March, October) and Auckland (April, September).
const CLOCK_CHANGES = [
  ['2027-03-27', '2027-03-28', '2027-03-29'],
  ['2027-10-30', '2027-10-31', '2027-11-01'],
  ['2027-04-03', '2027-04-04', '2027-04-05'],
  ['2027-09-25', '2027-09-26', '2027-09-27'],
];

test('the date changes at local midnight', () => {
  expect(formatIsoDate(new Date(2027, 0, 11, 23, 59, 59))).toBe('2027-01-11');
  expect(formatIsoDate(new Date(2027, 0, 12, 0, 0, 0))).toBe('2027-01-12');
});

describe.each(CLOCK_CHANGES)(
  'from %s across the clock change on %s',
  (dayBefore, changeDay, dayAfter) => {
    test('adding a day advances one date', () => {
      expect(addCalendarDays(dayBefore, 1)).toBe(changeDay);
      expect(addCalendarDays(changeDay, 1)).toBe(dayAfter);
    });

    test('the day count is whole', () => {
      expect(countDaysBetween(dayBefore, dayAfter)).toBe(2);
    });

    test('a time of day keeps its wall-clock value', () => {
      expect(formatTimeOfDay(combineDateAndTime(changeDay, '09:00'))).toBe('09:00');
    });
  },
);

test('adding months stops at the end of a shorter month', () => {
  expect(addCalendarMonths('2027-08-31', 6)).toBe('2028-02-29');
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-2-1', false],
  ['2027-02-01T00:00', false],
])('isValidIsoDate(%j) is %p', (text, expected) => {
  expect(isValidIsoDate(text)).toBe(expected);
});
