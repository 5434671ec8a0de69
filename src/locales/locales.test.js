import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import en from './en';
import es from './es';

/** [key, text] for every text, with keys such as 'common.errors.offline'. */
const textsIn = (group, prefix = '') =>
  Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : textsIn(value, `${prefix}${name}.`),
  );

const keysIn = language =>
  textsIn(language)
    .map(([key]) => key)
    .sort();

const SOURCE_FOLDER = path.join(__dirname, '..');

const source = readdirSync(SOURCE_FOLDER, {recursive: true})
  .filter(file => file.endsWith('.js') && !file.endsWith('.test.js'))
  .map(file => readFileSync(path.join(SOURCE_FOLDER, file), 'utf8'))
  .join('\n');

const foundInSource = pattern =>
  [...source.matchAll(pattern)].map(([, found]) => found);

test('English and Spanish have the same keys', () => {
  expect(keysIn(es)).toEqual(keysIn(en));
});

test('a text takes the same values in both languages', () => {
  // A language may spell out a count of one.
  const valuesByKey = language =>
    Object.fromEntries(
      textsIn(language).map(([key, text]) => [
        key,
        new Set(text.match(/{{(?!count)\w+/g)),
      ]),
    );

  expect(valuesByKey(es)).toEqual(valuesByKey(en));
});

test('every key that the code spells out has a text', () => {
  const known = keysIn(en).map(key => key.replace(/_(one|other)$/, ''));
  const groups = Object.keys(en).join('|');
  const used = [
    ...foundInSource(/\bt\(\s*'([^']+)'/g),
    // These are chosen first and given to t() later.
    ...foundInSource(new RegExp(`'((?:${groups})\\.[\\w.]+)'`, 'g')),
    ...foundInSource(/new ApiError\('(\w+)'\)/g).map(
      code => `common.errors.${code}`,
    ),
  ];

  expect(used).toContain('common.save');
  expect(used.filter(key => !known.includes(key))).toEqual([]);
});

test('every group of keys that the code chooses from exists', () => {
  const keys = keysIn(en);
  const groups = foundInSource(/\bt\(\s*`([\w.]+)\$/g);

  expect(groups).toContain('common.status.');
  expect(
    groups.filter(group => !keys.some(key => key.startsWith(group))),
  ).toEqual([]);
});
