import {documentDefaultsOf} from '@foredue/domain/categories';
import {
  documentFields,
  withExpiryAfterIssue,
} from '@foredue/domain/schemas/documents';
import {isEqual, pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {recordForm} from '../../components/RecordScreen';
import Section from '../../components/Section';
import {
  FilingFields,
  ResponsibleField,
  useNewFiling,
} from '../../components/form/FilingFields';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import {useSave} from '../../hooks/useSave';
import {useScreenForm} from '../../hooks/useScreenForm';
import {useWorkspace} from '../../hooks/useWorkspace';
import {changing} from '../../sync/edits';
import ScanButton from '../scan/ScanButton';
import {DOCUMENT_READINGS} from '../scan/readings';
import DetailFields, {BLANK_DOCUMENT} from './DetailFields';
import ExpiryFields, {chosenExpiry} from './ExpiryFields';
import FilesField from './FilesField';
import HolderField from './HolderField';
import {useCreation} from './useCreation';
import {useConfirmPastExpiry} from './usePastExpiry';

const schema = withExpiryAfterIssue(
  documentFields.extend({
    expiryDate: chosenExpiry,
    fileKeys: z.array(z.string()),
  }),
);

function DocumentForm({document, initialValues = {}, redoing, navigation}) {
  const {t} = useTranslation();
  const {workspace, find, isAlone} = useWorkspace();
  const save = useSave(redoing);
  const confirmPast = useConfirmPastExpiry();
  const creationOf = useCreation();
  const [filing, rememberFiling] = useNewFiling('document', initialValues);
  const defaultsOf = categoryId =>
    documentDefaultsOf(find(categoryId), workspace);
  const blank = {
    ...BLANK_DOCUMENT,
    ...filing,
    ...defaultsOf(initialValues.categoryId ?? filing.categoryId),
    fileKeys: [],
  };

  async function add(values) {
    const edit = await creationOf({...values, id: redoing?.body.id});
    rememberFiling(values);
    return edit && save(edit);
  }

  const form = useScreenForm({
    schema,
    defaultValues: pick(
      {...blank, ...document, ...initialValues},
      Object.keys(blank),
    ),
    onSubmit: async values =>
      (values.expiryDate === document?.expiryDate ||
        (await confirmPast(values))) &&
      (document ? save(changing(document, values)) : add(values)),
    onSaved: id =>
      id &&
      (document ? navigation.goBack() : navigation.replace('Document', {id})),
  });

  /** A new document takes its category's defaults, but for what its author has set. */
  function followCategory(...ids) {
    const [before, after] = ids.map(defaultsOf);
    for (const field of document ? [] : Object.keys(after)) {
      if (isEqual(form.getValues(field), before[field])) {
        form.setValue(field, after[field]);
      }
    }
  }

  const addAnother = {
    title: t('documents.saveAndAdd'),
    onPress: () =>
      form.submitThen(id => id && navigation.replace('DocumentForm', {})),
  };

  return (
    <FormScreen
      form={form}
      title={t(document ? 'documents.edit' : 'documents.add')}
      submit={{other: !document && addAnother}}>
      <ScanButton
        form={form}
        fields={DOCUMENT_READINGS}
        mayNeverExpire
        onCategory={followCategory}
      />
      <TextField name="title" />
      <HolderField />
      <FilingFields kind="document" onCategory={followCategory} />
      <Section title={t('documents.expirySection')} />
      <ExpiryFields />
      {!isAlone && <ResponsibleField hint={t('documents.responsibleHint')} />}
      <DetailFields />
      <FilesField documentId={document?.id} hint={t('files.limits')} />
    </FormScreen>
  );
}

export default recordForm('document', DocumentForm);
