import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {LANGUAGES, formatDay} from '@foredue/domain/format';
import enDeadlines from '@foredue/domain/locales/deadlines/en';
import esDeadlines from '@foredue/domain/locales/deadlines/es';
import enProblems from '@foredue/domain/locales/en';
import esProblems from '@foredue/domain/locales/es';
import {createInstance} from 'i18next';

const SHARED_WITH_PHONE = {
  en: {problems: enProblems, deadlines: enDeadlines},
  es: {problems: esProblems, deadlines: esDeadlines},
};

/** Each file of a language's folder holds the keys that start with its name. */
export function wordingOf(language) {
  const folder = path.join(import.meta.dirname, language);
  const files = readdirSync(folder).map(file => [
    path.basename(file, '.json'),
    JSON.parse(readFileSync(path.join(folder, file), 'utf8')),
  ]);
  return {...Object.fromEntries(files), ...SHARED_WITH_PHONE[language]};
}

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map(language => [language, {translation: wordingOf(language)}]),
  ),
  // The HTML templates escape whole sentences; text and JSON need no escaping.
  interpolation: {escapeValue: false},
});
i18n.services.formatter.add('day', (day, language) =>
  formatDay(day, language, 'long'),
);

// Not getFixedT, which copies all of i18next's options on every call.
export const translatorFor = lng => (key, values) =>
  i18n.t(key, {lng, ...values});
