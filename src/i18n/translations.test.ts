import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { i18n } from './i18n';
import { en } from './locales/en';
import { es } from './locales/es';
import { tr } from './locales/tr';

const SOURCE_DIRECTORY = path.resolve(__dirname, '..');

/** Returns a `[key, text]` pair for each translation. */
function flattenTranslations(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTranslations(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(translations) {
  return Object.fromEntries(
    flattenTranslations(translations).map(([key, text]) => [
      key,
      [...new Set(text.match(/\{\{\w+/g))].sort(),
    ]),
  );
}

/** Returns a pattern for each key-like string in the source. `${…}` in a template matches any one name. */
function listKeyPatterns() {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.tsx?$/.test(name) && !/\.test\.|locales/.test(name))
    .map((name) => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    .join('\n');
  return [...source.matchAll(/['`]((?:\w+|\$\{\w+\}(?=\.\w))(?:\.(?:\w|\$\{[^}]+\})+)+)['`]/g)].map(
    ([, key]) => new RegExp(`^${key.replace(/\$\{[^}]+\}/g, '\\w+').replaceAll('.', '\\.')}(_one|_other)?$`),
  );
}

test.each([
  ['Spanish', es],
  ['Turkish', tr],
])('%s has the same keys and placeholders as English', (_language, translations) => {
  expect(getPlaceholdersByKey(translations)).toEqual(getPlaceholdersByKey(en));
});

test('every key is used', () => {
  const patterns = listKeyPatterns();
  const keys = flattenTranslations(en).map(([key]) => key);

  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test('a key that a language lacks falls back to English', () => {
  const instance = i18n.cloneInstance({ forkResourceStore: true });
  instance.removeResourceBundle('tr', 'translation');

  expect(instance.t('tabs.offers', { lng: 'tr' })).toBe('Offers');
});
