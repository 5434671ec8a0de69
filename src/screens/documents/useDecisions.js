import {takesDecision} from '@foredue/domain/deadlines';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {showError} from '../../components/toasts';
import {useFormat} from '../../hooks/useFormat';
import {useSave} from '../../hooks/useSave';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {changing} from '../../sync/edits';

/** What the person may do about a document's deadline: {renew, letRenew, giveNotice, undo}, each an action or false. */
export function useDecisions(document) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const sheets = useSheets();
  const save = useSave();
  const {can, canEdit} = useWorkspace();
  const {id, expiryDate, noticeDecision, notRenewing} = document;
  const isLead = can('manageItems');
  const mayDecide =
    canEdit(document) && takesDecision(document) && !notRenewing;
  const decide = decision =>
    save(changing(document, {noticeDecision: decision})).catch(showError);

  async function giveNotice() {
    const isSure = await sheets.confirm({
      title: t('notice.givenTitle'),
      text: t('notice.givenText', {date: format.day(expiryDate, 'long')}),
      confirm: t('notice.decided.given'),
      color: 'primary',
    });
    return isSure && decide('given');
  }

  return {
    renew: canEdit(document) &&
      Boolean(expiryDate) &&
      (isLead || !(notRenewing || noticeDecision === 'given')) && {
        icon: 'autorenew',
        title: t('documents.renew'),
        onPress: () => navigation.navigate('Renew', {id}),
      },
    letRenew: mayDecide &&
      !noticeDecision && {
        title: t('notice.letRenew'),
        onPress: () => decide('renew'),
      },
    giveNotice: mayDecide &&
      !noticeDecision &&
      isLead && {title: t('notice.given'), onPress: giveNotice},
    undo: mayDecide &&
      (isLead || noticeDecision === 'renew') && {
        title: t('common.undo'),
        onPress: () => decide(null),
      },
  };
}

export const awaitsDecision = ({openNotice, autoRenewMonths, noticeDecision}) =>
  Boolean(openNotice || (autoRenewMonths && !noticeDecision));
