import {versionsOf} from '@foredue/domain/records';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Section from '../../components/Section';
import {joined, useFormat} from '../../hooks/useFormat';
import {useFinder} from '../../hooks/useRecords';

export default function RenewalHistory({document}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  function termOf({issueDate, expiryDate}) {
    if (!expiryDate) {
      return t('documents.noExpiry');
    }
    const to = format.day(expiryDate);
    return issueDate
      ? t('documents.term', {from: format.day(issueDate), to})
      : t('documents.until', {to});
  }

  return (
    <Section title={t('documents.history')}>
      <Card>
        {versionsOf(useFinder(), document.id).map(
          ({id, version, nextVersionId, ...each}) => (
            <Row
              key={id}
              icon={nextVersionId ? 'history' : 'check-decagram-outline'}
              title={joined(
                t('documents.version', {version}),
                !nextVersionId && t('documents.current'),
              )}
              detail={joined(
                termOf(each),
                format.money(each.renewedFor, each.currency),
              )}
              {...(id !== document.id && {
                onPress: () => navigation.push('Document', {id}),
              })}
            />
          ),
        )}
      </Card>
    </Section>
  );
}
