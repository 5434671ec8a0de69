import {matchesSearch} from '@foredue/domain/search';
import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import SearchField from '../SearchField';
import Text from '../Text';
import Sheet from './Sheet';

const SEARCHABLE_FROM = 15;
const MAX_SHOWN = 40;

/** Closes with the value of an option: {value, title, detail?, icon?, disabled?}. */
export default function ChoiceSheet({options, chosen, onClose, ...sheet}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const isLong = options.length >= SEARCHABLE_FROM;
  const found = options.filter(
    ({title, detail = ''}) =>
      !query || matchesSearch({title: `${title} ${detail}`}, query),
  );
  const isChosen = option => option.value === chosen;
  const ordered = isLong
    ? [...found.filter(isChosen), ...found.filter(option => !isChosen(option))]
    : found;

  return (
    <Sheet isTall={isLong} onClose={onClose} {...sheet}>
      {isLong && (
        <SearchField
          placeholder={t('common.search')}
          onSearch={setQuery}
          Input={BottomSheetTextInput}
        />
      )}
      <Card>
        {ordered.slice(0, MAX_SHOWN).map(({value, ...row}) => (
          <Row
            key={JSON.stringify(value)}
            aria-selected={value === chosen}
            end={value === chosen && <Icon name="check" />}
            {...row}
            onPress={() => onClose(value)}
          />
        ))}
      </Card>
      {(found.length === 0 || found.length > MAX_SHOWN) && (
        <Text variant="small" color="muted">
          {t(found.length === 0 ? 'common.noMatches' : 'common.searchForMore')}
        </Text>
      )}
    </Sheet>
  );
}
