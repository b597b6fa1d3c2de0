import { createI18n } from './createI18n';
import { de } from './locales/de';
import { en } from './locales/en';

function listPlaceholders(resource) {
  if (typeof resource === 'string') return resource.match(/{{.*?}}/g)?.sort() ?? [];
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

test('German and English use the same placeholders', () => {
  expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
});

test.each(['$t(app.name)', '<b> & $&', '{{count}}'])(
  'user text %j is interpolated literally',
  (name) => {
    expect(createI18n('en').t('item.remaining', { name, count: 2 })).toBe(`${name}: 2 left`);
  },
);
