import { readFileSync } from 'node:fs';

import { assertBackupSize, parseBackup } from './backup';
import { createCustomEntry } from '../../tests/support/factories';

const TEXT = readFileSync('tests/fixtures/backup-v1.json', 'utf8');
const BACKUP = JSON.parse(TEXT);

function replaceThirdItem(changes) {
  return JSON.stringify({
    ...BACKUP,
    items: BACKUP.items.with(2, { ...BACKUP.items[2], ...changes }),
  });
}

function createItemCause(kind, field) {
  return { kind, collection: 'items', index: 2, field };
}

test.each([
  ['a BOM', `\uFEFF${TEXT}`],
  ['CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(BACKUP, null, '\t')],
  ['no indentation', JSON.stringify(BACKUP)],
  ['reversed key order', JSON.stringify(Object.fromEntries(Object.entries(BACKUP).reverse()))],
  ['unknown keys', replaceThirdItem({ colour: 'red' })],
])('reads a file with %s like the clean one', (_, text) => {
  expect(parseBackup(text)).toEqual(BACKUP);
});

test.each([
  ['a truncated file', TEXT.slice(0, 4000), { kind: 'notJson' }],
  ['a photo', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x10, 0x4a]).toString(), { kind: 'notJson' }],
  ['a CSV', 'Name;Anzahl\r\nReis;3\r\n', { kind: 'notJson' }],
  ['an empty file', '', { kind: 'notJson' }],
  ['null', 'null', { kind: 'otherFormat' }],
  ['[]', '[]', { kind: 'otherFormat' }],
  ['version 2', JSON.stringify({ format: 'supply-backup', version: 2 }), { kind: 'newerVersion' }],
  [
    'missing items',
    JSON.stringify({ ...BACKUP, items: undefined }),
    { kind: 'invalidValue', field: 'items' },
  ],
  [
    'targetDays 0',
    JSON.stringify({ ...BACKUP, settings: { ...BACKUP.settings, targetDays: 0 } }),
    { kind: 'invalidValue', field: 'settings.targetDays' },
  ],
  [
    'a negative quantity',
    replaceThirdItem({ quantity: -1 }),
    createItemCause('invalidRecord', 'quantity'),
  ],
  [
    '30 February',
    replaceThirdItem({ bestBefore: '2028-02-30' }),
    createItemCause('invalidRecord', 'bestBefore'),
  ],
  ['a NUL in a name', replaceThirdItem({ name: 'a\0b' }), createItemCause('invalidRecord', 'name')],
  [
    'a duplicate id',
    replaceThirdItem({ id: BACKUP.items[0].id }),
    createItemCause('duplicateId', 'id'),
  ],
  [
    'a boxId without a box',
    replaceThirdItem({ boxId: 'unknown' }),
    createItemCause('unknownBox', 'boxId'),
  ],
  [
    'a custom entry with a built-in id',
    JSON.stringify({ ...BACKUP, checklist: [createCustomEntry({ id: 'radio' })] }),
    { kind: 'duplicateId', collection: 'checklist', index: 0, field: 'id' },
  ],
])('refuses %s with its cause', (_, text, cause) => {
  expect(() => parseBackup(text)).toThrow(expect.objectContaining({ cause }));
});

test('the size limit is 32 MB', () => {
  expect(() => assertBackupSize(32 * 1024 * 1024)).not.toThrow();
  expect(() => assertBackupSize(32 * 1024 * 1024 + 1)).toThrow('tooLarge');
});
