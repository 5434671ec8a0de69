import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Facts from '../../components/Facts';
import RecordBanners from '../../components/RecordBanners';
import {recordScreen} from '../../components/RecordScreen';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import SideBySide from '../../components/SideBySide';
import {useFormat} from '../../hooks/useFormat';
import {useMarkOpened} from '../../hooks/useRecentDocuments';
import {useWorkspace} from '../../hooks/useWorkspace';
import RecordFiles from '../files/RecordFiles';
import DocumentTools from './DocumentTools';
import ExpiryCard from './ExpiryCard';
import RenewalHistory from './RenewalHistory';
import ShareLinks from './ShareLinks';
import {useDocumentMenu} from './useDocumentMenu';
import {useShareMenu} from './useShareMenu';

function Document({document, navigation}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {can, canEdit, nameOf} = useWorkspace();
  const menu = useDocumentMenu(document);
  const share = useShareMenu(document);
  const {id} = document;
  const mayRenew =
    canEdit(document) &&
    Boolean(document.expiryDate) &&
    (!document.notRenewing || can('manageItems'));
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
      footer={
        <SideBySide>
          <Button
            look="outlined"
            icon="share-variant-outline"
            title={t('files.share')}
            isBusy={share.isRunning}
            onPress={share.open}
          />
          {mayRenew && (
            <Button
              icon="autorenew"
              title={t('documents.renew')}
              onPress={() => navigation.navigate('Renew', {id})}
            />
          )}
        </SideBySide>
      }>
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
        <RecordFiles record={document} fileKeys={document.fileKeys} />
        <ExpiryCard document={document} />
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
