import {noticeByOf} from '@foredue/domain/deadlines';
import {documentFields} from '@foredue/domain/schemas/documents';
import {isNil} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip, {ChipGroup} from '../../components/Chip';
import SwitchRow from '../../components/SwitchRow';
import {NumberBox} from '../../components/form/TextField';
import {useField} from '../../components/form/useField';
import {useFormat} from '../../hooks/useFormat';
import {useWorkspace} from '../../hooks/useWorkspace';

const USUAL_TERM_MONTHS = 12;

function NoticePeriod() {
  const {t} = useTranslation();
  const format = useFormat();
  const fields = {
    days: useField('noticeDays'),
    months: useField('noticeMonths'),
  };
  const expiryDate = useField('expiryDate').value;
  const [chosenUnit, setUnit] = useState('days');
  const unit =
    Object.keys(fields).find(each => fields[each].value) ?? chosenUnit;
  const field = fields[unit];
  const period = documentFields
    .pick({noticeDays: true, noticeMonths: true})
    .safeParse({
      noticeDays: fields.days.value,
      noticeMonths: fields.months.value,
    });
  const noticeBy = noticeByOf({...period.data, expiryDate});

  function changeUnit(next) {
    const {value} = field;
    field.onChange(null);
    fields[next].onChange(value);
    setUnit(next);
  }

  return (
    <>
      <NumberBox
        {...field}
        hint={
          noticeBy
            ? t('notice.by', {date: format.day(noticeBy, 'long')})
            : t('notice.periodHint')
        }
      />
      <ChipGroup>
        {Object.keys(fields).map(each => (
          <Chip
            key={each}
            title={t(`notice.units.${each}`)}
            isChosen={each === unit}
            onPress={() => changeUnit(each)}
          />
        ))}
      </ChipGroup>
    </>
  );
}

/** Most documents have neither a notice period nor automatic renewal, so these start folded away. */
export default function NoticeFields() {
  const {t} = useTranslation();
  const {can} = useWorkspace();
  const term = useField('autoRenewMonths');
  const values = [useField('noticeDays'), useField('noticeMonths'), term].map(
    ({value}) => value,
  );
  const [wasOpened, setWasOpened] = useState(false);

  if (!wasOpened && values.every(isNil)) {
    return (
      <Button
        look="text"
        icon="plus"
        title={t('notice.add')}
        onPress={() => setWasOpened(true)}
      />
    );
  }
  return (
    <>
      <NoticePeriod />
      <Card>
        <SwitchRow
          title={t('notice.outcomes.renews')}
          detail={t('notice.renewsHint')}
          value={term.value !== null}
          disabled={!can('manageItems')}
          onChange={isOn => term.onChange(isOn ? USUAL_TERM_MONTHS : null)}
        />
      </Card>
      {term.value !== null && (
        <NumberBox {...term} disabled={!can('manageItems')} />
      )}
    </>
  );
}
