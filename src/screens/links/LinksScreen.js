import {useTranslation} from 'react-i18next';
import {revokeLink} from '../../api/documents';
import Button from '../../components/Button';
import Card from '../../components/Card';
import List from '../../components/List';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SideBySide from '../../components/SideBySide';
import {showToast} from '../../components/toasts';
import {useAction} from '../../hooks/useAction';
import {joined, useFormat} from '../../hooks/useFormat';
import {useFinder} from '../../hooks/useRecords';
import {useDevice} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWrite} from '../../hooks/useWrite';
import {titleOfAll, useLinks, useOwnLinks} from './useLinks';

function Link({link}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {share} = useDevice();
  const sheets = useSheets();
  const write = useWrite();
  const {can} = useWorkspace();
  const find = useFinder();
  const url = useOwnLinks().urlOf(link);
  const {
    id,
    documents,
    recipient,
    hasPassword,
    openings,
    expiresAt,
    createdBy,
  } = link;
  const title = titleOfAll(t, documents);

  const revoke = useAction(async () => {
    if (
      await sheets.confirm({
        title: t('files.revokeTitle'),
        text: t('files.revokeText'),
        confirm: t('files.revoke'),
      })
    ) {
      await write(revokeLink, id);
      showToast(t('files.revoked'));
    }
  });

  return (
    <Card>
      <Row
        icon={hasPassword ? 'link-lock' : 'link-variant'}
        title={recipient ? t('files.linkFor', {recipient}) : title}
        detail={[
          ...documents
            .map(each => find(each.id) ?? each)
            .map(each =>
              joined(
                each.title,
                each.holder,
                format.shortPlace(each),
                each.nextVersionId && t('documents.replaced'),
              ),
            ),
          joined(
            format.person(createdBy),
            t('files.linkUntil', {date: format.dayOf(expiresAt)}),
          ),
          joined(
            t('files.openings', {count: openings}),
            hasPassword && t('files.hasPassword'),
          ),
        ].join('\n')}
      />
      {can('editItems') && (
        <SideBySide>
          {url && (
            <Button
              look="text"
              title={t('files.sendAgain')}
              onPress={() => share.link({title, url})}
            />
          )}
          <Button
            look="text"
            color="danger"
            title={t('files.revoke')}
            onPress={revoke.run}
          />
        </SideBySide>
      )}
    </Card>
  );
}

const renderLink = ({item}) => <Link link={item} />;

/** The workspace's live links, or with an `id` and a `title` one document's. */
export default function LinksScreen({route: {params = {}}}) {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.screens.Links')} subtitle={params.title}>
      <List
        list={useLinks(params.id)}
        renderItem={renderLink}
        empty={{
          icon: 'link-variant',
          title: t('files.noLinks'),
          text: t('files.noLinksText'),
        }}
      />
    </Screen>
  );
}
