import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import List from '../../components/List';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import {joined} from '../../hooks/useFormat';
import {useWithinPlan} from '../../hooks/useWithinPlan';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useOpenCounts} from '../team/itemCounts';
import {useNoCompanies} from './useNoCompanies';

export default function CompaniesScreen({navigation}) {
  const {t} = useTranslation();
  const {companies, branches, can} = useWorkspace();
  const withinPlan = useWithinPlan();
  const countsOf = useOpenCounts({by: 'companyId'});
  const branchesOf = ({id}) =>
    branches
      .filter(({companyId}) => companyId === id)
      .map(({name}) => name)
      .join(', ');

  return (
    <Screen
      title={t('common.screens.Companies')}
      actions={[
        can('manageWorkspace') && {
          icon: 'plus',
          label: t('companies.add'),
          onPress: () => withinPlan('companies', 'CompanyForm', {}),
        },
      ]}>
      <List
        list={{data: companies}}
        empty={useNoCompanies()}
        renderItem={({item}) => (
          <Card>
            <Row
              icon="domain"
              title={item.name}
              detail={compact([
                joined(
                  item.taxId,
                  branchesOf(item) || t('companies.noBranches'),
                ),
                countsOf(item.id),
              ]).join('\n')}
              end={
                item.readOnly ? <Tag title={t('plan.readOnly')} /> : undefined
              }
              onPress={() => navigation.navigate('Company', {id: item.id})}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
