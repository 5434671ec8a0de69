import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {undoImport} from '../../api/imports';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Meter from '../../components/Meter';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import {useAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {useWrite} from '../../hooks/useWrite';
import {showDocuments} from '../../navigation/targets';
import LeftOutRow from './LeftOutRow';
import {isBeingSaved} from './useImport';

const ICONS = {
  done: 'check-circle-outline',
  failed: 'alert-circle-outline',
  undone: 'undo-variant',
};

/** An import that is being saved, or has been. */
export default function ImportOutcome({sheet}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sync} = useServices();
  const sheets = useSheets();
  const write = useWrite();
  const {id, state, saved, wanted, counts} = sheet;
  const isOver = !isBeingSaved(sheet);
  const undo = useAction(
    async () =>
      (await sheets.confirm({
        title: t('imports.undoTitle'),
        text: t('imports.undoText'),
        confirm: t('imports.undo'),
      })) && write(undoImport, id),
  );
  const stage = isOver ? state : 'saving';

  useEffect(() => {
    if (isOver) {
      sync();
    }
  }, [isOver, sync]);

  return (
    <Screen
      title={t('imports.title')}
      subtitle={sheet.name}
      footer={
        <Button
          title={t('imports.seeDocuments')}
          onPress={() => showDocuments(navigation, {})}
        />
      }>
      <Scroll>
        <EmptyState
          icon={ICONS[state] ?? 'table-arrow-left'}
          title={t(`imports.outcomes.${stage}`, {count: saved, wanted})}
          text={t(`imports.outcomeTexts.${stage}`)}
        />
        {!isOver && <Meter share={saved / wanted} />}
        {isOver && state !== 'undone' && (
          <>
            {counts.problem > 0 && <LeftOutRow sheet={sheet} />}
            <Button
              look="text"
              color="danger"
              title={t('imports.undo')}
              isBusy={undo.isRunning}
              onPress={undo.run}
            />
          </>
        )}
      </Scroll>
    </Screen>
  );
}
