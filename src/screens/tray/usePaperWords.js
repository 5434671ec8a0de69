import {useTranslation} from 'react-i18next';
import {joined} from '../../hooks/useFormat';
import {useFinder} from '../../hooks/useRecords';

/** Gives `wordsFor(paper)`: {detail, tag}, with what is known of it before it is opened. */
export function usePaperWords() {
  const {t} = useTranslation();
  const find = useFinder();

  return ({fileKey, problem, filedOnId, scanState, sender, timesAdded}) => {
    const [state, tone] =
      (!fileKey && ['unusable', 'danger']) ||
      (filedOnId && ['known', 'warning']) ||
      (scanState === 'pending' && ['reading', 'neutral']) ||
      (scanState === 'done' ? ['read', 'success'] : ['unread', 'neutral']);
    return {
      tag: {title: t(`tray.states.${state}`), tone},
      detail: joined(
        problem && t([`tray.problems.${problem}`, 'tray.states.unusable']),
        scanState === 'failed' && t('scan.failed'),
        filedOnId &&
          t('tray.alreadyOn', {
            title: find(filedOnId)?.title ?? t('documents.one'),
          }),
        timesAdded > 1 && t('tray.timesAdded', {count: timesAdded}),
        sender && t('tray.from', {sender}),
      ),
    };
  };
}
