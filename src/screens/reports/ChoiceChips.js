import {PERIODS} from '@foredue/domain/reports';
import {useTranslation} from 'react-i18next';
import Chip, {ChipGroup} from '../../components/Chip';

const DAYS_AHEAD = [7, 30, 60, 90, 180, 365];

function ChoiceChips({choices, titleOf, value, onChange}) {
  return (
    <ChipGroup>
      {choices.map(choice => (
        <Chip
          key={choice}
          title={titleOf(choice)}
          isChosen={choice === value}
          onPress={() => choice !== value && onChange(choice)}
        />
      ))}
    </ChipGroup>
  );
}

export function PeriodChips(props) {
  const {t} = useTranslation();
  const titleOf = period => t(`reports.periods.${period}`);
  return <ChoiceChips choices={PERIODS} titleOf={titleOf} {...props} />;
}

export function DaysChips(props) {
  const {t} = useTranslation();
  const titleOf = count => t('common.days', {count});
  return <ChoiceChips choices={DAYS_AHEAD} titleOf={titleOf} {...props} />;
}
