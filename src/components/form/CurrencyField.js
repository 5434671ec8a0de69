import {CURRENCIES} from '@foredue/domain/money';
import {useTranslation} from 'react-i18next';
import {useSheets} from '../../hooks/useSheets';
import {Picker} from './Pickers';
import {asField} from './useField';

// Hermes has no Intl.DisplayNames, but it can write an amount out in words.
const nameOf = (currency, language) =>
  new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
  })
    .format(2)
    .replace(/2([.,]0+)?/, '')
    .trim();

function CurrencyPicker({value, ...picker}) {
  const {i18n} = useTranslation();
  const sheets = useSheets();
  const ask = () =>
    sheets.choose({
      title: picker.label,
      chosen: value,
      options: CURRENCIES.map(code => ({
        value: code,
        title: code,
        detail: nameOf(code, i18n.language),
      })),
    });
  return <Picker shown={value} ask={ask} {...picker} />;
}

export default asField(CurrencyPicker);
