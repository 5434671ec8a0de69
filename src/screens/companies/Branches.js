import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Tag from '../../components/Tag';
import {joined} from '../../hooks/useFormat';
import {useWithinPlan} from '../../hooks/useWithinPlan';
import {useWorkspace} from '../../hooks/useWorkspace';
import {showDocuments} from '../../navigation/targets';
import {useOpenCounts} from '../team/itemCounts';

export default function Branches({company}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const withinPlan = useWithinPlan();
  const {branches, can} = useWorkspace();
  const itsOwn = branches.filter(({companyId}) => companyId === company.id);
  const countsOf = useOpenCounts({by: 'branchId'});
  const isOwner = can('manageWorkspace');
  const add = {
    title: t('companies.addBranch'),
    onPress: () =>
      withinPlan('branches', 'BranchForm', {branch: {companyId: company.id}}),
  };

  return (
    <Section
      title={t('companies.branches')}
      action={isOwner && !company.readOnly && add}>
      <Card>
        {itsOwn.length === 0 && (
          <Row title={t('companies.noBranches')} color="muted" />
        )}
        {itsOwn.map(branch => (
          <Row
            key={branch.id}
            icon="map-marker-outline"
            title={branch.name}
            detail={joined(branch.city, countsOf(branch.id))}
            end={
              branch.readOnly ? <Tag title={t('plan.readOnly')} /> : undefined
            }
            action={
              isOwner && (
                <IconButton
                  icon="pencil-outline"
                  color="muted"
                  label={`${t('companies.editBranch')}: ${branch.name}`}
                  onPress={() => navigation.navigate('BranchForm', {branch})}
                />
              )
            }
            onPress={() => showDocuments(navigation, {branchId: branch.id})}
          />
        ))}
      </Card>
    </Section>
  );
}
