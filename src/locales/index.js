// Hermes has no plural rules of its own, and i18next needs them.
import 'intl-pluralrules';
import {LANGUAGES, formatDay} from '@foredue/domain/format';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import en from './en';
import es from './es';

export const LANGUAGE_NAMES = {en: 'English', es: 'Español'};

/** Starts in the language that was last used here, or else in the phone's. */
export async function startLanguage({storage, locale}) {
  // A preference that cannot be read must not keep the app from starting.
  const chosen = await storage.preferences
    .getItem('language')
    .catch(() => null);
  const phones = LANGUAGES.find(
    code => code === locale.languageTag.split('-')[0],
  );
  await i18next.use(initReactI18next).init({
    lng: chosen ?? phones ?? LANGUAGES[0],
    resources: {en: {translation: en}, es: {translation: es}},
    interpolation: {escapeValue: false},
  });
  i18next.services.formatter.add('day', (day, language) =>
    formatDay(day, language, 'long'),
  );
}

export async function chooseLanguage({storage}, language) {
  await storage.preferences.setItem('language', language).catch(() => {});
  await i18next.changeLanguage(language);
}
