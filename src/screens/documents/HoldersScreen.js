import {holdersIn} from '@foredue/domain/lists';
import {line} from '@foredue/domain/schemas/fields';
import {matchesSearch} from '@foredue/domain/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import {StatusTag} from '../../components/Tag';
import {TextBox, renderInSheet} from '../../components/form/TextField';
import Sheet from '../../components/sheets/Sheet';
import {useAction} from '../../hooks/useAction';
import {useList, useRecords} from '../../hooks/useRecords';
import {useSave} from '../../hooks/useSave';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {showDocuments} from '../../navigation/targets';
import {changingMany} from '../../sync/edits';

const SEARCHABLE_FROM = 10;

/** Closes with the new name. */
function RenameSheet({name, onClose}) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState(name);
  const {data, error} = line.safeParse(typed);
  return (
    <Sheet title={t('documents.holders.rename')} onClose={onClose}>
      <TextBox
        label={t('common.fields.name')}
        value={typed}
        onChange={setTyped}
        error={error?.issues[0]}
        render={renderInSheet}
      />
      <Button
        title={t('common.save')}
        disabled={!data}
        onPress={() => onClose(data)}
      />
    </Sheet>
  );
}

function useHolderMenu() {
  const {t} = useTranslation();
  const sheets = useSheets();
  const save = useSave();
  const documents = useRecords(records => records.document);

  return useAction(name => {
    const theirs = documents.filter(
      each => each.holder === name && !each.nextVersionId,
    );
    const change = values => values && save(changingMany(theirs, name, values));
    return sheets.menu({title: name}, [
      {
        icon: 'pencil-outline',
        title: t('documents.holders.rename'),
        onPress: () =>
          sheets
            .open(RenameSheet, {name})
            .then(holder => change(holder && {holder})),
      },
      {
        icon: 'archive-outline',
        title: t('documents.holders.archive'),
        onPress: () =>
          sheets
            .confirm({
              title: t('documents.bulk.archiveTitle', {name}),
              text: t('documents.bulk.archiveText'),
              confirm: t('documents.holders.archive'),
            })
            .then(isSure => change(isSure && {notRenewing: true})),
      },
    ]);
  });
}

/** "People and vehicles". */
export default function HoldersScreen({navigation}) {
  const {t} = useTranslation();
  const {can} = useWorkspace();
  const menu = useHolderMenu();
  const [query, setQuery] = useState('');
  const {data, error} = useList(holdersIn);

  return (
    <Screen
      title={t('common.screens.Holders')}
      overlap={
        data?.length >= SEARCHABLE_FROM && (
          <SearchField placeholder={t('common.search')} onSearch={setQuery} />
        )
      }>
      <List
        list={{
          data: data?.filter(({id}) => matchesSearch({title: id}, query)),
          error,
        }}
        renderItem={({item: {id, count, status}}) => (
          <Card>
            <Row
              title={id}
              detail={t('documents.count', {count})}
              end={<StatusTag status={status} />}
              action={
                can('manageItems') && (
                  <IconButton
                    icon="dots-vertical"
                    color="muted"
                    label={`${t('common.moreActions')}: ${id}`}
                    onPress={() => menu.run(id)}
                  />
                )
              }
              onPress={() => showDocuments(navigation, {holder: id})}
            />
          </Card>
        )}
        empty={{
          icon: 'card-account-details-outline',
          title: t(query ? 'common.noMatches' : 'documents.holders.none'),
          text: t('documents.holders.noneText'),
        }}
      />
    </Screen>
  );
}
