import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Facts from '../../components/Facts';
import RecordBanners from '../../components/RecordBanners';
import {recordScreen} from '../../components/RecordScreen';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import {joined, useFormat} from '../../hooks/useFormat';
import {useMarkOpened} from '../../hooks/useRecentDocuments';
import {useStars} from '../../hooks/useStars';
import {useWorkspace} from '../../hooks/useWorkspace';
import RecordFiles from '../files/RecordFiles';
import DeadlineCard from './DeadlineCard';
import DocumentActions from './DocumentActions';
import DocumentTools from './DocumentTools';
import RenewalHistory from './RenewalHistory';
import {useAttach} from './useAttach';
import {useDocumentMenu} from './useDocumentMenu';

function Document({document, navigation}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {canEdit, nameOf, isAlone} = useWorkspace();
  const stars = useStars();
  const menu = useDocumentMenu(document);
  const attach = useAttach(document);
  const {id} = document;

  useMarkOpened(document);

  return (
    <Screen
      isTall
      title={document.title}
      subtitle={joined(
        document.holder,
        nameOf(document.categoryId),
        format.place(document),
      )}
      actions={[
        {
          icon: stars.has(document) ? 'star' : 'star-outline',
          role: 'switch',
          'aria-checked': stars.has(document),
          label: t('files.star'),
          onPress: () => stars.toggle(document),
        },
        canEdit(document) && {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('DocumentForm', {id}),
        },
        menu,
      ]}
      footer={<DocumentActions document={document} />}>
      <Scroll>
        {Boolean(document.nextVersionId) && (
          <Banner
            tone="primary"
            icon="history"
            text={t('documents.oldVersion', {version: document.version})}
            onPress={() => navigation.setParams({id: document.nextVersionId})}
          />
        )}
        <RecordBanners record={document} />
        <DeadlineCard document={document} />
        {attach && document.version > 1 && document.fileKeys.length === 0 && (
          <Banner
            icon="file-upload-outline"
            text={t('documents.addNewPaper')}
            onPress={attach.onPress}
          />
        )}
        <RecordFiles
          record={document}
          fileKeys={document.fileKeys}
          add={attach}
        />
        <Facts
          facts={{
            number: document.number,
            issuer: document.issuer,
            issueDate: document.issueDate && format.day(document.issueDate),
            responsibleUid: !isAlone && format.responsible(document),
            renewalCost: format.money(document.renewalCost, document.currency),
            notes: document.notes,
          }}
        />
        <DocumentTools document={document} />
        <RenewalHistory document={document} />
      </Scroll>
    </Screen>
  );
}

export default recordScreen('document', Document);
