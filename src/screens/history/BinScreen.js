import {DAYS_IN_BIN, PERMISSION_TO_DELETE} from '@foredue/domain/bin';
import {useTranslation} from 'react-i18next';
import {deleteForGood, restoreFromBin} from '../../api/history';
import Card from '../../components/Card';
import List from '../../components/List';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import {showToast} from '../../components/toasts';
import {useAction} from '../../hooks/useAction';
import {joined, useFormat} from '../../hooks/useFormat';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWrite} from '../../hooks/useWrite';
import {useBin} from './useHistory';

const ICONS = {
  document: 'file-document-outline',
  expense: 'receipt-text-outline',
  company: 'domain',
};

function BinItem({item}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {can} = useWorkspace();
  const sheets = useSheets();
  const write = useWrite();

  async function erase() {
    const isSure = await sheets.confirm({
      title: t('common.deleteNamed', {name: item.title}),
      text: t('history.forGoodText'),
      confirm: t('common.deleteForGood'),
    });
    return isSure && write(deleteForGood, item);
  }
  const menu = useAction(() =>
    sheets.menu({title: item.title}, [
      {
        icon: 'delete-restore',
        title: t('history.restore'),
        onPress: () =>
          write(restoreFromBin, item).then(() =>
            showToast(t('history.restored')),
          ),
      },
      can('manageWorkspace') && {
        icon: 'delete-forever-outline',
        color: 'danger',
        title: t('common.deleteForGood'),
        onPress: erase,
      },
    ]),
  );

  return (
    <Card>
      <Row
        icon={ICONS[item.kind]}
        title={item.title}
        detail={`${joined(format.person(item.deletedBy), format.instant(item.deletedAt))}\n${t('history.keptUntil', {date: format.dayOf(item.expiresAt)})}`}
        {...(can(PERMISSION_TO_DELETE[item.kind]) && {onPress: menu.run})}
      />
    </Card>
  );
}

const renderItem = ({item}) => <BinItem item={item} />;

export default function BinScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.screens.Bin')}>
      <List
        list={useBin()}
        keyExtractor={({id, deletedAt}) => id + deletedAt}
        renderItem={renderItem}
        empty={{
          icon: 'trash-can-outline',
          title: t('history.binEmpty'),
          text: t('history.binEmptyText', {days: DAYS_IN_BIN}),
        }}
      />
    </Screen>
  );
}
