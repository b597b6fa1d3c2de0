import { parse } from 'papaparse';

import { createI18n } from '@/i18n/createI18n';
import { getCsvLabels } from '@/i18n/csvLabels';

import { buildItemsCsv } from './csv';
import { createBox, createItem, createWater } from '../../tests/support/factories';

const BOX = createBox();

function buildCsv(items, language) {
  return buildItemsCsv(items, [BOX], language, getCsvLabels(createI18n(language).t));
}

function readFirstRecord(item, language) {
  return parse(buildCsv([item], language), { header: true }).data[0];
}

test.each([
  ['en', 'Water,Water,1,1.5,l,,,,,2029-12-31,Crate,Cellar,,'],
  ['de', 'Water;Wasser;1;1,5;l;;;;;2029-12-31;Crate;Cellar;;'],
])('writes a row with the separators of %s', (language, expectedRow) => {
  const csv = buildCsv([createWater({ size: 1.5, boxId: BOX.id })], language);

  expect(csv.split('\r\n').slice(1)).toEqual([expectedRow, '']);
});

test('an empty inventory gives a BOM and the header row', () => {
  expect(buildCsv([], 'en')).toMatch(/^\uFEFFName,Category,.*,Note\r\n$/);
});

test('quotes, separators and line breaks stay inside their cell', () => {
  const record = readFirstRecord(createItem({ name: '=1+1; "Müsli" <b>', note: 'one\ntwo' }), 'de');

  expect(record).toMatchObject({ Name: `'=1+1; "Müsli" <b>`, Notiz: 'one\ntwo' });
});

test.each(['=', '+', '-', '@', '\t', '\r'])('text starting with %j is no formula', (prefix) => {
  expect(readFirstRecord(createItem({ note: `${prefix}A1\nB` }), 'en').Note).toBe(
    `'${prefix}A1\nB`,
  );
});
