import * as fc from 'fast-check';

import { formatNumberInput, parseNumberInput } from './numberInput';
import { PROPERTY_OPTIONS } from '../../tests/support/arbitraries';

test.each([
  ['1,5', 'de', 1.5],
  ['1.5', 'de', 1.5],
  ['1,5', 'en', 1.5],
  [' 500 ', 'en', 500],
  [',5', 'de', 0.5],
  ['0.750', 'de', 0.75],
  ['1.000', 'de', 1000],
  ['1,000', 'en', 1000],
  ['1,250', 'de', 1.25],
  ['1.250,5', 'de', 1250.5],
  ['1,2,3', 'de', null],
  ['abc', 'en', null],
  ['1e3', 'en', null],
  ['-2', 'en', null],
  ['', 'en', null],
  ['1.000.000', 'en', 1000000],
  ['1,250.5', 'de', 1250.5],
  ['1234.567', 'de', 1234.567],
  [',', 'de', null],
])('parses %j in %s as %p', (text, language, expected) => {
  expect(parseNumberInput(text, language)).toBe(expected);
});

test('a formatted number parses back unchanged', () => {
  const amount = fc.integer({ min: 0, max: 1e9 }).map((value) => value / 1000);
  fc.assert(
    fc.property(amount, fc.constantFrom('en', 'de'), (value, language) => {
      expect(parseNumberInput(formatNumberInput(value, language), language)).toBe(value);
    }),
    PROPERTY_OPTIONS,
  );
});
