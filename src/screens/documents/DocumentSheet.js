import {documentsIn} from '@foredue/domain/lists';
import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import Loaded from '../../components/Loaded';
import RecordRow from '../../components/RecordRow';
import Row from '../../components/Row';
import SearchField from '../../components/SearchField';
import Sheet from '../../components/sheets/Sheet';
import {useList} from '../../hooks/useRecords';

const MAX_SHOWN = 30;

/** Closes with a document, or with null for the choice called `none`. */
export default function DocumentSheet({title, none, onClose}) {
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
            {none && (
              <Row title={none} end={null} onPress={() => onClose(null)} />
            )}
            {documents.length === 0 && (
              <Row title={t('documents.noMatches')} color="muted" />
            )}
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
