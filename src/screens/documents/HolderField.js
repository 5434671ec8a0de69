import {holdersIn} from '@foredue/domain/lists';
import {matchesSearch} from '@foredue/domain/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Chip, {ChipGroup} from '../../components/Chip';
import {TextBox} from '../../components/form/TextField';
import {useField} from '../../components/form/useField';
import {useList} from '../../hooks/useRecords';

const MAX_SUGGESTED = 4;

export default function HolderField() {
  const {t} = useTranslation();
  const field = useField('holder');
  const {data: holders = []} = useList(holdersIn);
  const [wasFocused, setWasFocused] = useState(false);
  const typed = field.value ?? '';
  const suggested = wasFocused
    ? holders
        .filter(({id}) => id !== typed && matchesSearch({title: id}, typed))
        .slice(0, MAX_SUGGESTED)
    : [];

  return (
    <View>
      <TextBox
        {...field}
        isOptional
        placeholder={t('documents.holderExample')}
        onFocus={() => setWasFocused(true)}
      />
      <ChipGroup>
        {suggested.map(({id}) => (
          <Chip key={id} title={id} onPress={() => field.onChange(id)} />
        ))}
      </ChipGroup>
    </View>
  );
}
