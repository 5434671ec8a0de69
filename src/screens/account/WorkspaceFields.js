import {timeZoneNames} from '@foredue/domain/dates';
import {useTranslation} from 'react-i18next';
import CurrencyField from '../../components/form/CurrencyField';
import {SelectField} from '../../components/form/Pickers';
import TextField from '../../components/form/TextField';

export function timeZoneOption(value) {
  const places = value.replace(/_/g, ' ').split('/');
  return {value, title: places.pop(), detail: places.join(', ')};
}

const TIME_ZONES = timeZoneNames().map(timeZoneOption);

export default function WorkspaceFields() {
  const {t} = useTranslation();
  return (
    <>
      <TextField name="name" label={t('account.workspaceName')} />
      <CurrencyField name="currency" hint={t('account.currencyHint')} />
      <SelectField
        name="timeZone"
        options={TIME_ZONES}
        hint={t('account.timeZoneHint')}
      />
    </>
  );
}
