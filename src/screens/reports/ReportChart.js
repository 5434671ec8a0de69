import {REPORTS, formatPeriod} from '@foredue/domain/reports';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '../../components/Card';
import Text from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import BarChart from './BarChart';

const STATUS_COLORS = {
  active: 'successMark',
  expiring: 'warningMark',
  expired: 'danger',
  archived: 'neutral',
};

export default function ReportChart({type, summary}) {
  const {t, i18n} = useTranslation();
  const format = useFormat();
  const {kind, measure} = REPORTS[type];

  const measured = ({count, total}) =>
    measure === 'count'
      ? {size: count, text: count.toLocaleString(i18n.language)}
      : {
          size: Number(total.amount),
          text: format.money(total.amount, total.currency),
          note: format.others(total),
        };
  const barOf = group => ({
    ...measured(group),
    color: STATUS_COLORS[group.status],
    label: group.status
      ? t(`common.status.${group.status}`)
      : formatPeriod(group, i18n.language),
  });
  const whole = measured(summary);

  return (
    <Card isPadded>
      <View accessible>
        <Text variant="caption" color="muted">
          {measure === 'count'
            ? t(`common.kinds.${kind}`)
            : t(`${kind}s.count`, {count: summary.count})}
        </Text>
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {whole.text}
        </Text>
        {whole.note && (
          <Text variant="small" color="muted">
            {whole.note}
          </Text>
        )}
      </View>
      <BarChart bars={summary.groups.map(barOf)} />
    </Card>
  );
}
