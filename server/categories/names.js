import {presetName} from '@foredue/domain/categories';

export const categoryName = (language, row) =>
  row.name ?? presetName(language, row);

export const presentCategory = ({language}, row) => ({
  ...row,
  name: categoryName(language, row),
  hasPresetName: row.name === null,
});
