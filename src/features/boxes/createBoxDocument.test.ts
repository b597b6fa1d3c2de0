import { createI18n } from '@/i18n/createI18n';

import { createBoxDocument } from './createBoxDocument';
import { createBox, createItem, TODAY } from '../../../tests/support/factories';

function createDocument({ language = 'en', ...overrides }) {
  const { t } = createI18n(language);
  return createBoxDocument({
    box: createBox(),
    items: [],
    today: TODAY,
    region: 'DE',
    language,
    t,
    ...overrides,
  });
}

function extractText(html) {
  return html
    .split('<body>')[1]
    .replace(/(<[^>]+>|\s)+/g, ' ')
    .trim();
}

test('holds the box, the date and a row per item, in the app language', () => {
  const { html } = createDocument({ language: 'de', items: [createItem({ quantity: 3 })] });

  expect(extractText(html)).toBe(
    'Crate Cellar Stand: 11.01.2027 Seite 1 von 1 Name Anzahl Korrektur Inhalt Haltbar bis Rice 3 1.000 g 31.12.2029',
  );
});

test('says so when the box is empty', () => {
  expect(createDocument({}).html).toContain('No items.');
});

test('escapes user text', () => {
  const name = '=1+1; "Müsli" <b>';

  const { html } = createDocument({ box: { name, location: name }, items: [createItem({ name })] });

  expect(html).not.toContain('<b>');
  expect(html).toContain('=1+1; &quot;Müsli&quot; &lt;b&gt;');
});

test('repeats the header row on each page', () => {
  const { html } = createDocument({ items: Array.from({ length: 120 }, () => createItem()) });

  expect(html.match(/<thead>/g)).toHaveLength(6);
});

test.each([
  ['DE', { width: 595, height: 842 }],
  [null, { width: 595, height: 842 }],
  ['US', { width: 612, height: 792 }],
  ['CA', { width: 612, height: 792 }],
])('uses the paper size of region %p', (region, pageSize) => {
  expect(createDocument({ region }).pageSize).toEqual(pageSize);
});
