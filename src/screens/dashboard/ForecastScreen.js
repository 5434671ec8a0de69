import {outcomeOf} from '@foredue/domain/deadlines';
import {forecastIn, forecastRange} from '@foredue/domain/figures';
import {documentsIn} from '@foredue/domain/lists';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import GroupedList from '../../components/GroupedList';
import RecordRow, {Amount} from '../../components/RecordRow';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {useFigures, useList} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';

/** The amounts behind "Renewals, 90 days". */
export default function ForecastScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const filters = forecastRange(useWorkspace().today);
  const forecast = useFigures(forecastIn, filters);

  function costOf(document) {
    if (outcomeOf(document) === 'ends') {
      return <Tag title={t('notice.outcomes.ends')} />;
    }
    return document.renewalCost ? (
      <Amount
        expense={{amount: document.renewalCost, currency: document.currency}}
      />
    ) : (
      <Tag title={t('dashboard.noCost')} />
    );
  }

  return (
    <Screen
      title={t('dashboard.renewals')}
      overlap={
        forecast && (
          <Card isPadded>
            <Text variant="title">{format.total(forecast.total)}</Text>
            {forecast.withoutCost > 0 && (
              <Text variant="small" color="muted">
                {t('dashboard.withoutCost', {count: forecast.withoutCost})}
              </Text>
            )}
          </Card>
        )
      }>
      <GroupedList
        list={useList(documentsIn, filters)}
        renderRow={item => (
          <RecordRow
            record={item}
            note={format.shortDay(item.expiryDate)}
            end={costOf(item)}
          />
        )}
        empty={{
          icon: 'calendar-check-outline',
          title: t('dashboard.noRenewals'),
        }}
      />
    </Screen>
  );
}
