import {periodOf} from '@foredue/domain/dates';
import {documentsIn, expensesIn} from '@foredue/domain/lists';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {deleteCompany} from '../../api/companies';
import Card from '../../components/Card';
import Chip, {ChipGroup} from '../../components/Chip';
import Facts from '../../components/Facts';
import GroupedList from '../../components/GroupedList';
import {ReadOnlyBanner} from '../../components/RecordBanners';
import {renderRecordRow} from '../../components/RecordRow';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import MonthStepper from '../../components/dates/MonthStepper';
import {showError} from '../../components/toasts';
import {useAdding} from '../../hooks/useAdding';
import {useList} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {showDocuments} from '../../navigation/targets';
import {space} from '../../styles/theme';
import {renderExpenseRow} from '../expenses/ExpenseRow';
import {useOpenCounts} from '../team/itemCounts';
import Branches from './Branches';
import {useDeleteAction, useRestoreCompany} from './useDeleteAction';

function useTabs(companyId, day) {
  const {t} = useTranslation();
  const {members} = useWorkspace();
  const countsOf = useOpenCounts({by: 'responsibleUid', companyId});
  const navigation = useNavigation();
  return {
    documents: {
      list: useList(documentsIn, {companyId}),
      renderRow: renderRecordRow,
      empty: {
        icon: 'file-document-outline',
        title: t('documents.empty'),
        action: useAdding('document', {companyId}),
      },
    },
    expenses: {
      list: useList(expensesIn, {companyId, ...periodOf(day, 'month')}),
      renderRow: renderExpenseRow,
      empty: {
        icon: 'wallet-outline',
        title: t('expenses.empty'),
        action: useAdding('expense', {companyId}),
      },
    },
    members: {
      list: {data: members.filter(({uid}) => countsOf(uid))},
      renderRow: ({uid, displayName}) => (
        <Row
          icon="account-outline"
          title={displayName}
          detail={countsOf(uid)}
          onPress={() =>
            showDocuments(navigation, {companyId, responsibleUid: uid})
          }
        />
      ),
      empty: {
        icon: 'account-outline',
        title: t('companies.noMembers'),
        text: t('companies.noMembersText'),
      },
    },
  };
}

export default function CompanyScreen({navigation, route}) {
  const {t} = useTranslation();
  const {find, can, today} = useWorkspace();
  const {id} = route.params;
  // It can be deleted while this screen is open.
  const company = find(id) ?? {id};
  const [tab, setTab] = useState('documents');
  const [day, setDay] = useState(today);
  const tabs = useTabs(id, day);
  const remove = useDeleteAction(deleteCompany, company, {
    onUndo: useRestoreCompany(id),
    onRefused: error =>
      error.code === 'company_not_empty'
        ? navigation.navigate('DeleteCompany', {
            company,
            warning: error.message,
          })
        : showError(error),
  });
  const isOwner = can('manageWorkspace');

  return (
    <Screen
      title={company.name}
      actions={[
        isOwner &&
          !company.readOnly && {
            icon: 'pencil-outline',
            label: t('common.edit'),
            onPress: () => navigation.navigate('CompanyForm', {company}),
          },
        isOwner && remove,
      ]}>
      <GroupedList
        {...tabs[tab]}
        ListHeaderComponent={
          <View style={styles.top}>
            <ReadOnlyBanner place={{companyId: id}} />
            <Facts
              facts={{
                name: company.name,
                taxId: company.taxId,
                notes: company.notes,
              }}
            />
            <Branches company={company} />
            <ChipGroup>
              {Object.keys(tabs).map(name => (
                <Chip
                  key={name}
                  title={t(`companies.tabs.${name}`)}
                  isChosen={name === tab}
                  onPress={() => setTab(name)}
                />
              ))}
            </ChipGroup>
            {tab === 'expenses' && (
              <Card>
                <MonthStepper day={day} onChange={setDay} />
              </Card>
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({top: {gap: space.s, marginBottom: space.s}});
