import {ROW_STATES} from '@foredue/domain/schemas/imports';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {commitImport, undoImport} from '../../api/imports';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip, {ChipGroup} from '../../components/Chip';
import List from '../../components/List';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import SwitchRow from '../../components/SwitchRow';
import {useAction} from '../../hooks/useAction';
import {useWrite} from '../../hooks/useWrite';
import {space} from '../../styles/theme';
import DraftRow from './DraftRow';
import ImportChoices, {DayOrderQuestion} from './ImportChoices';
import LeftOutRow from './LeftOutRow';
import {useImportChange, useImportRows} from './useImport';

/** The documents that a sheet would make, before any is saved. */
export default function ImportPreview({sheet}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const write = useWrite();
  const {id, counts, wanted} = sheet;
  const [chosen, setChosen] = useState();
  const states = ROW_STATES.filter(each => counts[each] > 0);
  const state = states.includes(chosen) ? chosen : states[0];
  const rows = useImportRows(id, state);
  const change = useImportChange(id);
  const commit = useAction(() => write(commitImport, id));
  const discard = useAction(() => {
    navigation.goBack();
    return write(undoImport, id);
  });
  const isAsking = Boolean(sheet.dayOrderQuestion) && !sheet.dayOrder;
  const switchFor = (name, values) => (
    <Card>
      <SwitchRow
        title={t(`imports.switches.${name}`, values)}
        value={change.runningWith?.[name] ?? Boolean(sheet[name])}
        onChange={value => change.run({[name]: value})}
      />
    </Card>
  );

  return (
    <Screen
      title={t('imports.title')}
      subtitle={sheet.name}
      actions={[
        {
          icon: 'trash-can-outline',
          label: t('common.discard.confirm'),
          onPress: discard.run,
        },
      ]}
      footer={
        !isAsking && (
          <Button
            title={
              wanted > 0
                ? t('imports.commit', {count: wanted})
                : t('imports.nothingNew')
            }
            disabled={wanted === 0}
            isBusy={commit.isRunning || change.isRunning}
            onPress={commit.run}
          />
        )
      }>
      {isAsking ? (
        <Scroll>
          <DayOrderQuestion sheet={sheet} change={change} />
        </Scroll>
      ) : (
        <List
          list={rows}
          keyExtractor={row => row.key}
          renderItem={({item}) => <DraftRow importId={id} row={item} />}
          empty={{
            icon: 'table-large',
            title: t('imports.noRows'),
            text: t('imports.noRowsText'),
          }}
          ListHeaderComponent={
            <View style={styles.top}>
              <ImportChoices sheet={sheet} change={change} />
              {sheet.columns.some(({field}) => field === 'autoRenewMonths') &&
                switchFor('autoRenew')}
              <ChipGroup>
                {states.map(each => (
                  <Chip
                    key={each}
                    title={`${t(`imports.rows.${each}`)} ${counts[each]}`}
                    isChosen={each === state}
                    onPress={() => setChosen(each)}
                  />
                ))}
              </ChipGroup>
              {state === 'update' && switchFor('updateAll')}
              {(sheet.addAll || state === 'update' || state === 'same') &&
                switchFor('addAll')}
              {(sheet.undatedNeverExpire ||
                (state === 'problem' && sheet.undated > 0)) &&
                switchFor('undatedNeverExpire', {count: sheet.undated})}
              {state === 'problem' && <LeftOutRow sheet={sheet} />}
            </View>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({top: {gap: space.s, marginBottom: space.s}});
