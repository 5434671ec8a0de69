import {documentFields} from '@foredue/domain/schemas/documents';
import {useNavigation} from '@react-navigation/native';
import {compact, pick, without} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {undoRenewal} from '../../api/documents';
import {useAction} from '../../hooks/useAction';
import {useMoveToBin, useSave} from '../../hooks/useSave';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWrite} from '../../hooks/useWrite';
import {changing} from '../../sync/edits';
import {awaitsDecision, useDecisions} from './useDecisions';

/** The header action for archiving and deleting, or null if neither is allowed. */
export function useDocumentMenu(document) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {can, canEdit, me} = useWorkspace();
  const moveToBin = useMoveToBin();
  const write = useWrite();
  const sheets = useSheets();
  const save = useSave();
  const {title, notRenewing} = document;
  const {renew, letRenew, giveNotice} = useDecisions(document);

  async function remove() {
    const isSure = await sheets.confirm({
      title: t('common.deleteNamed', {name: title}),
      text: t('documents.deleteText'),
      confirm: t('common.delete'),
    });
    if (isSure) {
      navigation.goBack();
      await moveToBin(document);
    }
  }

  async function takeRenewalBack() {
    const isSure = await sheets.confirm({
      title: t('documents.undoRenewalTitle'),
      text: compact([
        t('documents.undoRenewalText'),
        document.autoRenewMonths && t('documents.undoAutomaticText'),
      ]).join(' '),
      confirm: t('documents.undoRenewal'),
    });
    if (isSure) {
      await write(undoRenewal, document.id);
      navigation.setParams({id: document.previousVersionId});
    }
  }

  // The foot of the screen has whichever of these is the thing to do now.
  const decisions = awaitsDecision(document)
    ? [renew]
    : [
        letRenew && {...letRenew, icon: 'calendar-refresh-outline'},
        giveNotice && {...giveNotice, icon: 'email-fast-outline'},
      ];

  const actions = [
    ...decisions,
    can('manageItems') && {
      icon: 'content-copy',
      title: t('documents.duplicate'),
      onPress: () =>
        navigation.navigate('DocumentForm', {
          initialValues: pick(
            document,
            without(Object.keys(documentFields.shape), 'number'),
          ),
        }),
    },
    canEdit(document) &&
      document.version > 1 &&
      !document.isWaiting &&
      (can('manageItems') || document.createdBy === me.uid) && {
        icon: 'undo-variant',
        title: t('documents.undoRenewal'),
        onPress: takeRenewalBack,
      },
    canEdit(document) &&
      can('manageItems') && {
        icon: notRenewing ? 'archive-arrow-up-outline' : 'archive-outline',
        title: t(
          notRenewing ? 'documents.trackAgain' : 'documents.notRenewing',
        ),
        detail: t(
          notRenewing
            ? 'documents.trackAgainHint'
            : 'documents.notRenewingHint',
        ),
        onPress: () => save(changing(document, {notRenewing: !notRenewing})),
      },
    can('manageItems') &&
      !document.nextVersionId && {
        icon: 'trash-can-outline',
        color: 'danger',
        title: t('common.delete'),
        onPress: remove,
      },
  ];
  const menu = useAction(() => sheets.menu({title}, actions));
  return actions.some(Boolean)
    ? {icon: 'dots-vertical', label: t('common.moreActions'), onPress: menu.run}
    : null;
}
