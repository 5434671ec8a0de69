import {useTranslation} from 'react-i18next';
import {fetchAttention} from '../../api/reminders';
import Card from '../../components/Card';
import List from '../../components/List';
import RecordRow from '../../components/RecordRow';
import Screen from '../../components/Screen';
import {useServerList} from '../../hooks/useServerQuery';
import {useWorkspace} from '../../hooks/useWorkspace';

export default function AttentionScreen() {
  const {t} = useTranslation();
  const {nameOf} = useWorkspace();
  return (
    <Screen title={t('dashboard.attentionTitle')}>
      <List
        list={useServerList(['attention'], fetchAttention)}
        renderItem={({item}) => (
          <Card>
            <RecordRow
              record={{...item, kind: 'document', date: item.expiryDate}}
              detail={t(`dashboard.reasons.${item.reason}`, {
                name: nameOf(item.responsibleUid),
              })}
            />
          </Card>
        )}
        empty={{
          icon: 'check-circle-outline',
          title: t('dashboard.allWell'),
          text: t('dashboard.allWellText'),
        }}
      />
    </Screen>
  );
}
