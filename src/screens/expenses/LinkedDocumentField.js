import {documentsIn} from '@foredue/domain/lists';
import {latestVersionOf} from '@foredue/domain/records';
import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import Loaded from '../../components/Loaded';
import RecordRow from '../../components/RecordRow';
import Row from '../../components/Row';
import SearchField from '../../components/SearchField';
import {Picker} from '../../components/form/Pickers';
import {useField} from '../../components/form/useField';
import Sheet from '../../components/sheets/Sheet';
import {useFinder, useList} from '../../hooks/useRecords';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';

const MAX_SHOWN = 30;

/** Closes with a document, or with null for none. */
function DocumentSheet({title, onClose}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const list = useList(documentsIn, {q: query});
  return (
    <Sheet isTall title={title} onClose={onClose}>
      <SearchField
        placeholder={t('documents.search')}
        onSearch={setQuery}
        Input={BottomSheetTextInput}
      />
      <Loaded query={list}>
        {documents => (
          <Card>
            <Row
              title={t('common.none')}
              end={null}
              onPress={() => onClose(null)}
            />
            {documents.slice(0, MAX_SHOWN).map(each => (
              <RecordRow
                key={each.id}
                record={each}
                onPress={() => onClose(each)}
              />
            ))}
          </Card>
        )}
      </Loaded>
    </Sheet>
  );
}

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
      ask={() => sheets.open(DocumentSheet, {title: field.label})}
      onChange={link}
    />
  );
}
