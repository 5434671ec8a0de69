import {actionOn, proposalFor} from '@foredue/domain/matching';
import {renewalExpenseOf, renewedVersion} from '@foredue/domain/renewal';
import {useNavigation} from '@react-navigation/native';
import {compact, pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useNewFiling} from '../../components/form/FilingFields';
import {joined, useFormat} from '../../hooks/useFormat';
import {useRecords} from '../../hooks/useRecords';
import {useSave} from '../../hooks/useSave';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {changing, creating, renewingWith} from '../../sync/edits';
import DocumentSheet from '../documents/DocumentSheet';
import {useConfirmPastExpiry} from '../documents/usePastExpiry';

const FILLED_IF_BLANK = ['number', 'issuer', 'holder', 'issueDate'];

/** The edit that adds a paper's file to a document, and fills in what that lacks. */
function attaching(document, paper, expiryDate = document.expiryDate) {
  const blanks = FILLED_IF_BLANK.filter(
    field =>
      !document[field] &&
      !(field === 'issueDate' && paper.issueDate > expiryDate),
  );
  return changing(document, {
    ...pick(paper, blanks),
    expiryDate,
    fileKeys: [...document.fileKeys, ...paper.fileKeys],
  });
}

/** Gives `fileOn(document)`, which asks what is meant if the paper shows another expiry. */
function useFileOn(paper, expiryDate) {
  const {t} = useTranslation();
  const format = useFormat();
  const sheets = useSheets();
  const save = useSave();

  const ask = document =>
    sheets.choose({
      title: t('tray.otherExpiry.title', {
        date: format.day(expiryDate, 'long'),
      }),
      text: joined(
        document.title,
        document.expiryDate
          ? t('documents.until', {to: format.day(document.expiryDate, 'long')})
          : t('documents.doesNotExpire'),
      ),
      options: compact([
        actionOn(document, {expiryDate}) === 'renew' && {
          value: renewingWith(document, {...paper, expiryDate}),
          icon: 'autorenew',
          title: t('tray.actions.renew'),
        },
        {
          value: attaching(document, paper, expiryDate),
          icon: 'calendar-edit',
          title: t('tray.otherExpiry.correct'),
        },
        {
          value: attaching(document, paper),
          icon: 'paperclip',
          title: t('tray.otherExpiry.keep'),
        },
      ]),
    });

  return async document => {
    const edit =
      expiryDate && expiryDate !== document.expiryDate
        ? await ask(document)
        : attaching(document, paper);
    return edit && save(edit);
  };
}

/** The ways to file a paper, {main, others}, from its accepted `values` and the expiry that is shown, ticked or not. */
export function useFiling({fileKey}, values, shownExpiry) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheets = useSheets();
  const save = useSave();
  const records = useRecords();
  const {categories} = useWorkspace();
  const confirmPast = useConfirmPastExpiry();
  const [{companyId, branchId}] = useNewFiling('document');
  const paper = {companyId, branchId, ...values, fileKeys: [fileKey]};
  const fileOn = useFileOn(paper, shownExpiry);
  const categoryId =
    paper.categoryId ??
    categories.find(
      ({kind, preset}) => kind === 'document' && preset === 'other',
    )?.id;
  const {action, document, isDoubtful} = proposalFor(records, values);
  const renewal = action === 'renew' && renewingWith(document, paper);

  const proposed = renewal
    ? {
        icon: 'autorenew',
        title: t('tray.actions.renew'),
        onPress: () => save(renewal, t('documents.renewed')),
      }
    : document && {
        icon: 'paperclip',
        title: t('tray.actions.attach'),
        onPress: () => fileOn(document),
      };

  const [main, ...others] = compact([
    !isDoubtful && proposed,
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
    isDoubtful && {...proposed, detail: document.title},
    {
      icon: 'file-search-outline',
      title: t('tray.actions.other'),
      onPress: () =>
        sheets
          .open(DocumentSheet, {title: t('tray.attachTo')})
          .then(chosen => chosen && fileOn(chosen)),
    },
  ]);

  const expense =
    renewal &&
    renewalExpenseOf(
      renewedVersion(document, renewal.body),
      renewal.body,
      records.today,
    );
  return {action, document, isDoubtful, expense, main, others};
}
