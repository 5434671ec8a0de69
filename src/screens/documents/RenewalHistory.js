import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {fetchVersions} from '../../api/documents';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Section from '../../components/Section';
import {joined, useFormat} from '../../hooks/useFormat';
import {useCurrentRecords} from '../../hooks/useRecords';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useServices} from '../../hooks/useServices';

function useVersions({id, lastingId}) {
  const {records} = useServices();
  useServerQuery(['versions', id], async client => {
    const versions = await fetchVersions(client, id);
    records.update({
      seen: versions.map(version => ({...version, kind: 'document'})),
    });
    return versions.length;
  });
  return [...useCurrentRecords().values()]
    .filter(record => record.lastingId === lastingId)
    .sort((one, other) => other.version - one.version);
}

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
        {useVersions(document).map(({id, version, nextVersionId, ...each}) => (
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
        ))}
      </Card>
    </Section>
  );
}
