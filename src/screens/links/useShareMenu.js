import {MAX_LINKED} from '@foredue/domain/schemas/documents';
import {sumBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useAction} from '../../hooks/useAction';
import {useDevice, useIsOnline} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useShareFiles} from '../files/useShareFiles';
import NewLinkSheet from './NewLinkSheet';
import {titleOfAll, useOwnLinks} from './useLinks';

/** `open()` offers the documents as files, or as one link. */
export function useShareMenu(documents) {
  const {t} = useTranslation();
  const {share} = useDevice();
  const {can} = useWorkspace();
  const isOnline = useIsOnline();
  const sheets = useSheets();
  const shareFiles = useShareFiles();
  const ownLinks = useOwnLinks();
  const title = titleOfAll(t, documents);

  const shareLink = useAction(async () => {
    const link = await sheets.open(NewLinkSheet, {documents});
    if (link) {
      await ownLinks.keep(link);
      await share.link({title, url: link.url});
    }
  });

  const count = sumBy(documents, ({fileKeys}) => fileKeys.length);
  // A link serves the files that the server has when it is made.
  const whyNoLink =
    (documents.some(({isWaiting}) => isWaiting) && t('files.linkWaits')) ||
    (documents.length > MAX_LINKED && t('problems.tooManyLinked'));

  return {
    isRunning: shareFiles.isRunning,
    open: () =>
      sheets.menu(
        {
          title: t('files.shareNamed', {title}),
          text: !isOnline && t('files.shareOffline'),
        },
        [
          {
            icon: 'file-send-outline',
            title: t('files.shareFiles'),
            detail: count > 0 ? t('files.count', {count}) : t('files.none'),
            disabled: !isOnline || count === 0,
            onPress: () => shareFiles.run(documents),
          },
          can('editItems') && {
            icon: 'link-variant',
            title: t('files.shareLink'),
            detail: whyNoLink,
            disabled: !isOnline || Boolean(whyNoLink),
            onPress: shareLink.run,
          },
        ],
      ),
  };
}
