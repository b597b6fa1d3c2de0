import { formatDateInput, parseDateInput } from './dateInput';
import { TODAY } from '../../tests/support/factories';

test.each([
  ['03/28', 'en-GB', '2028-03-31'],
  ['02.2028', 'de-DE', '2028-02-29'],
  ['02,28', 'de-DE', '2028-02-29'],
  ['0328', 'de-DE', '2028-03-31'],
  ['2029', 'en-GB', '2029-12-31'],
  ['12.03.2028', 'de-DE', '2028-03-12'],
  ['1.3.28', 'de-DE', '2028-03-01'],
  ['12032028', 'de-DE', '2028-03-12'],
  ['12/03/2028', 'en-GB', '2028-03-12'],
  ['03/12/2028', 'en-US', '2028-03-12'],
  ['2028-03-12', 'en-US', '2028-03-12'],
  ['01.12.2026', 'de-DE', '2026-12-01'],
  ['31.02.2028', 'de-DE', null],
  ['13/28', 'en-GB', null],
  ['12.03', 'de-DE', null],
  ['032028', 'de-DE', '2028-03-31'],
  ['120328', 'de-DE', '2028-03-12'],
  ['20280312', 'de-DE', '2028-03-12'],
  ['2028-03', 'en-GB', '2028-03-31'],
  ['12/03/2028', 'de-US', '2028-03-12'],
  ['2017', 'en-GB', '2017-12-31'],
  ['2016', 'en-GB', null],
  ['2077', 'en-GB', '2077-12-31'],
  ['2078', 'en-GB', null],
  ['00/28', 'en-GB', null],
  ['032', 'en-GB', null],
  ['soon', 'en-GB', null],
  ['', 'en-GB', null],
])('parses %j in %s as %p', (text, locale, expected) => {
  expect(parseDateInput(text, locale, TODAY)).toBe(expected);
});

test.each(['en-GB', 'en-US', 'de-DE'])(
  'a date formatted for %s parses back unchanged',
  (locale) => {
    expect(parseDateInput(formatDateInput('2028-03-04', locale), locale, TODAY)).toBe('2028-03-04');
  },
);
