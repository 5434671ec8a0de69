import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Facts from '../../components/Facts';
import RecordBanners from '../../components/RecordBanners';
import {recordScreen} from '../../components/RecordScreen';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import {useFormat} from '../../hooks/useFormat';
import {useMarkOpened} from '../../hooks/useRecentDocuments';
import {useWorkspace} from '../../hooks/useWorkspace';
import RecordFiles from '../files/RecordFiles';
import DeadlineCard from './DeadlineCard';
import DocumentActions from './DocumentActions';
import DocumentTools from './DocumentTools';
import RenewalHistory from './RenewalHistory';
import ShareLinks from './ShareLinks';
import {useAttach} from './useAttach';
import {useDocumentMenu} from './useDocumentMenu';

function Document({document, navigation}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {canEdit, nameOf} = useWorkspace();
  const menu = useDocumentMenu(document);
  const attach = useAttach(document);
  const {id} = document;

  useMarkOpened(document);

  return (
    <Screen
      title={document.title}
      actions={[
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
        <RecordFiles record={document} fileKeys={document.fileKeys} />
        <Facts
          facts={{
            title: document.title,
            number: document.number,
            issuer: document.issuer,
            issueDate: document.issueDate && format.day(document.issueDate),
            categoryId: nameOf(document.categoryId),
            companyId: format.place(document),
            responsibleUid: format.person(document.responsibleUid),
            renewalCost: format.money(document.renewalCost, document.currency),
            notes: document.notes,
          }}
        />
        <RenewalHistory document={document} />
        <DocumentTools document={document} />
        <ShareLinks document={document} />
      </Scroll>
    </Screen>
  );
}

export default recordScreen('document', Document);
