import {REPORTS} from '@foredue/domain/reports';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '../../components/Card';
import Text from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import BarChart from './BarChart';
import PeriodChart from './PeriodChart';

const STATUS_COLORS = {
  active: 'successMark',
  expiring: 'warningMark',
  expired: 'danger',
  archived: 'neutral',
};

export default function ReportChart({type, params, summary}) {
  const {t, i18n} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {kind, measure} = REPORTS[type];

  const measured = ({count, total}) =>
    measure === 'count'
      ? {size: count, text: count.toLocaleString(i18n.language)}
      : {
          size: Number(total.amount),
          text: format.money(total.amount, total.currency),
          note: format.others(total),
        };
  const open = group =>
    navigation.navigate('ReportRows', {type, params, group});
  const barOf = group => ({
    ...measured(group),
    color: STATUS_COLORS[group.status],
    label: t(`common.status.${group.status}`),
    onPress: () => open(group),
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
      {type === 'documents' ? (
        <BarChart bars={summary.groups.map(barOf)} />
      ) : (
        <PeriodChart
          groups={summary.groups}
          measured={measured}
          onOpen={open}
        />
      )}
    </Card>
  );
}
