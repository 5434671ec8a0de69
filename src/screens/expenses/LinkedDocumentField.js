import {latestVersionOf} from '@foredue/domain/records';
import {useTranslation} from 'react-i18next';
import {Picker} from '../../components/form/Pickers';
import {useField} from '../../components/form/useField';
import {useFinder} from '../../hooks/useRecords';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import DocumentSheet from '../documents/DocumentSheet';

export default function LinkedDocumentField() {
  const {t} = useTranslation();
  const sheets = useSheets();
  const {can} = useWorkspace();
  const field = useField('documentId');
  const responsible = useField('responsibleUid');
  const linked = latestVersionOf(useFinder(), field.value);

  function link(document) {
    field.onChange(document?.id ?? null);
    // Whoever was given the expense by a document goes with that document.
    if (
      can('manageItems') &&
      [null, linked?.responsibleUid].includes(responsible.value)
    ) {
      responsible.onChange(document?.responsibleUid ?? null);
    }
  }

  return (
    <Picker
      {...field}
      shown={field.value && (linked?.title ?? t('documents.one'))}
      placeholder={t('common.none')}
      ask={() =>
        sheets.open(DocumentSheet, {title: field.label, none: t('common.none')})
      }
      onChange={link}
    />
  );
}
