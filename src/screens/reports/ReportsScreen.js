import {touches} from '@foredue/domain/changes';
import {forecastIn} from '@foredue/domain/figures';
import {REPORTS} from '@foredue/domain/reports';
import {omit} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {fetchReport} from '../../api/reports';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import {ActiveFilters} from '../../components/Filters';
import Icon from '../../components/Icon';
import List from '../../components/List';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import {useAdding} from '../../hooks/useAdding';
import {useFilterAction} from '../../hooks/useFilterAction';
import {useFigures} from '../../hooks/useRecords';
import {IN_MEMORY_ONLY, usePages} from '../../hooks/useServerQuery';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {space} from '../../styles/theme';
import {DaysChips, PeriodChips} from './ChoiceChips';
import ExportButtons from './ExportButtons';
import ReportChart from './ReportChart';
import {TableHead, TableRow} from './ReportTable';
import {REPORT_TYPES} from './reportTypes';

function useReport(type, params) {
  const {pages, ...list} = usePages(
    ['report', type, params],
    (client, cursor) => fetchReport(client, type, {...params, cursor}),
    IN_MEMORY_ONLY,
  );
  const data = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  return {...list, data, summary: pages?.[0]};
}

function TypeChooser({type, onChange}) {
  const {t} = useTranslation();
  const sheets = useSheets();
  const title = t('reports.type');
  const options = Object.entries(REPORT_TYPES).map(([value, {icon}]) => ({
    value,
    icon,
    title: t(`reports.titles.${value}`),
    detail: t(`reports.about.${value}`),
  }));
  const chosen = options.find(({value}) => value === type);
  return (
    <Card>
      <Row
        icon={chosen.icon}
        title={chosen.title}
        label={`${title}: ${chosen.title}`}
        end={<Icon name="chevron-down" color="muted" />}
        onPress={async () =>
          onChange(
            (await sheets.choose({title, options, chosen: type})) ?? type,
          )
        }
      />
    </Card>
  );
}

function useEmptyState(type, {names, kind, filters, onChange}) {
  const {t} = useTranslation();
  const add = useAdding(kind);
  const isNarrowed = touches(filters, names);
  const clear = {
    title: t('reports.clearFilters'),
    onPress: () => onChange(omit(filters, names)),
  };
  return {
    icon: 'chart-bar',
    title: t('reports.nothing'),
    text: t(isNarrowed ? 'reports.noMatches' : `reports.empty.${type}`),
    action: isNarrowed ? clear : add,
  };
}

function WithoutCost({filters}) {
  const {t} = useTranslation();
  const count = useFigures(forecastIn, filters)?.withoutCost;
  return (
    count > 0 && (
      <Banner tone="neutral" text={t('dashboard.withoutCost', {count})} />
    )
  );
}

export default function ReportsScreen({navigation}) {
  const {t} = useTranslation();
  const {today} = useWorkspace();
  const [type, setType] = useState('documents');
  const [paramsByType, setParamsByType] = useState({});
  const params = paramsByType[type] ?? REPORT_TYPES[type].opensWith(today);
  const setParams = next => setParamsByType({...paramsByType, [type]: next});
  const choiceOf = name => ({
    value: params[name],
    onChange: value => setParams({...params, [name]: value}),
  });
  const filtering = {
    names: REPORT_TYPES[type].filters,
    kind: REPORTS[type].kind,
    filters: params,
    onChange: setParams,
  };
  const filterAction = useFilterAction(filtering);
  const empty = useEmptyState(type, filtering);
  const report = useReport(type, params);
  const hasRows = report.data?.length > 0;

  return (
    <Screen
      title={t('common.screens.Reports')}
      actions={[
        {
          title: t('common.screens.Compare'),
          onPress: () => navigation.navigate('Compare'),
        },
        filterAction,
      ]}
      overlap={<TypeChooser type={type} onChange={setType} />}
      footer={
        hasRows && (
          <ExportButtons
            type={type}
            params={params}
            count={report.summary.count}
          />
        )
      }>
      <ActiveFilters {...filtering} />
      <List
        key={type}
        list={report}
        empty={empty}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <View style={styles.top}>
            {'days' in params && <DaysChips {...choiceOf('days')} />}
            {'period' in params && <PeriodChips {...choiceOf('period')} />}
            {hasRows && (
              <ReportChart
                type={type}
                params={params}
                summary={report.summary}
              />
            )}
            {type === 'renewal-costs' && <WithoutCost filters={params} />}
            {hasRows && <TableHead type={type} />}
          </View>
        }
        renderItem={({item}) => (
          <TableRow
            type={type}
            row={item}
            isLast={item === report.data.at(-1)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({top: {gap: space.s}});
