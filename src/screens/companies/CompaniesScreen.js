import {useTranslation} from 'react-i18next';
import AddButton from '../../components/AddButton';
import Card from '../../components/Card';
import List from '../../components/List';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import {joined} from '../../hooks/useFormat';
import {useWithinPlan} from '../../hooks/useWithinPlan';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useNoCompanies} from './useNoCompanies';

export default function CompaniesScreen({navigation}) {
  const {t} = useTranslation();
  const {companies, branches, can} = useWorkspace();
  const withinPlan = useWithinPlan();
  const branchesOf = ({id}) =>
    branches
      .filter(({companyId}) => companyId === id)
      .map(({name}) => name)
      .join(', ');

  return (
    <Screen title={t('common.screens.Companies')}>
      <List
        list={{data: companies}}
        empty={useNoCompanies()}
        renderItem={({item}) => (
          <Card>
            <Row
              icon="domain"
              title={item.name}
              detail={joined(
                item.taxId,
                branchesOf(item) || t('companies.noBranches'),
              )}
              end={
                item.readOnly ? <Tag title={t('plan.readOnly')} /> : undefined
              }
              onPress={() => navigation.navigate('Company', {id: item.id})}
            />
          </Card>
        )}
      />
      {can('manageWorkspace') && companies.length > 0 && (
        <AddButton
          title={t('companies.add')}
          onPress={() => withinPlan('companies', 'CompanyForm', {})}
        />
      )}
    </Screen>
  );
}
