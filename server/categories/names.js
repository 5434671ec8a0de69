import {translatorFor} from '../core/locales/index.js';

export const categoryName = (language, {name, preset}) =>
  name ?? translatorFor(language)(`categories.${preset}`);

export const presentCategory = ({language}, row) => ({
  ...row,
  name: categoryName(language, row),
});
