import {actionOn, proposalFor} from '@foredue/domain/matching';
import {useNavigation} from '@react-navigation/native';
import {compact, pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useNewFiling} from '../../components/form/FilingFields';
import {useRecords} from '../../hooks/useRecords';
import {useSave} from '../../hooks/useSave';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {changing, creating, renewingWith} from '../../sync/edits';
import DocumentSheet from '../documents/DocumentSheet';
import {useConfirmPastExpiry} from '../documents/usePastExpiry';

const FILLED_IF_BLANK = [
  'number',
  'issuer',
  'holder',
  'issueDate',
  'expiryDate',
];

/** The ways to file a paper that has these document values: {main, others}, each a menu action. */
export function useFiling({fileKey}, values) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheets = useSheets();
  const save = useSave();
  const records = useRecords();
  const {categories} = useWorkspace();
  const confirmPast = useConfirmPastExpiry();
  const [{companyId, branchId}] = useNewFiling('document');
  const paper = {companyId, branchId, ...values, fileKeys: [fileKey]};
  const categoryId =
    paper.categoryId ??
    categories.find(
      ({kind, preset}) => kind === 'document' && preset === 'other',
    )?.id;

  const fileOn = document =>
    actionOn(document, paper) === 'renew'
      ? save(renewingWith(document, paper), t('documents.renewed'))
      : save(
          changing(document, {
            ...pick(
              paper,
              FILLED_IF_BLANK.filter(field => !document[field]),
            ),
            fileKeys: [...document.fileKeys, fileKey],
          }),
          t('tray.attached', {title: document.title}),
        );

  const {action, document} = proposalFor(records, values);
  const [main, ...others] = compact([
    document && {
      icon: action === 'renew' ? 'autorenew' : 'paperclip',
      title: t(`tray.actions.${action}`),
      onPress: () => fileOn(document),
    },
    paper.title &&
      paper.expiryDate &&
      companyId &&
      categoryId && {
        icon: 'plus',
        title: t('tray.actions.add'),
        onPress: async () =>
          (await confirmPast(paper)) &&
          save(creating('document', {...paper, categoryId})),
      },
    {
      icon: 'pencil-outline',
      title: t('tray.actions.form'),
      onPress: () =>
        navigation.navigate('DocumentForm', {initialValues: paper}),
    },
    {
      icon: 'file-search-outline',
      title: t('tray.actions.other'),
      onPress: () =>
        sheets
          .open(DocumentSheet, {title: t('tray.attachTo')})
          .then(chosen => chosen && confirmRenewal(chosen)),
    },
  ]);

  async function confirmRenewal(chosen) {
    const isSure =
      actionOn(chosen, paper) === 'attach' ||
      (await sheets.confirm({
        title: t('tray.proposals.renew'),
        text: chosen.title,
        confirm: t('tray.actions.renew'),
        color: 'primary',
      }));
    return isSure && fileOn(chosen);
  }

  return {action, document, main, others};
}
