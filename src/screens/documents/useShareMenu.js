import {LINK_DAYS} from '@foredue/domain/schemas/documents';
import {useTranslation} from 'react-i18next';
import {createLink} from '../../api/documents';
import {useAction} from '../../hooks/useAction';
import {useDevice, useIsOnline} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWrite} from '../../hooks/useWrite';
import {useShareFiles} from '../files/useShareFiles';

export function useShareMenu(document) {
  const {t} = useTranslation();
  const {share} = useDevice();
  const {can} = useWorkspace();
  const isOnline = useIsOnline();
  const sheets = useSheets();
  const write = useWrite();
  const shareFiles = useShareFiles();
  const shareLink = useAction(async days => {
    const {url} = await write(createLink, document.id, days);
    await share.link({title: document.title, url});
  });
  const count = document.fileKeys.length;
  // A link serves the files that the server has when it is made.
  const isUnsent = Boolean(document.isWaiting);

  const asFiles = {
    icon: 'file-send-outline',
    title: t('files.shareFiles'),
    detail: count > 0 ? t('files.count', {count}) : t('files.none'),
    disabled: !isOnline || count === 0,
    onPress: () => shareFiles.run([document]),
  };
  const asLinks = LINK_DAYS.map(days => ({
    icon: 'link-variant',
    title: t('files.shareLink', {count: days}),
    disabled: !isOnline || isUnsent,
    onPress: () => shareLink.run(days),
  }));
  const linkText = can('editItems')
    ? t(isUnsent ? 'files.linkWaits' : 'files.linkText')
    : null;

  return {
    isRunning: shareFiles.isRunning || shareLink.isRunning,
    open: () =>
      sheets.menu(
        {
          title: t('files.shareNamed', {title: document.title}),
          text: isOnline ? linkText : t('files.shareOffline'),
        },
        can('editItems') ? [asFiles, ...asLinks] : [asFiles],
      ),
  };
}
