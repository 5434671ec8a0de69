import {compact} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import {ReminderDaysPicker} from '../../components/form/ReminderDaysField';
import Sheet from '../../components/sheets/Sheet';
import {showError, showToast} from '../../components/toasts';
import {useAction} from '../../hooks/useAction';
import {useOptions} from '../../hooks/useOptions';
import {useFinder} from '../../hooks/useRecords';
import {useSave} from '../../hooks/useSave';
import {useServices} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {about, aboutMany, changingMany} from '../../sync/edits';

/** Closes with the chosen days. */
function ReminderDaysSheet({onClose}) {
  const {t} = useTranslation();
  const [days, setDays] = useState(
    useWorkspace().workspace.defaultReminderDays,
  );
  return (
    <Sheet title={t('documents.bulk.reminderDays')} onClose={onClose}>
      <ReminderDaysPicker
        label={t('common.fields.reminderDays')}
        value={days}
        onChange={setDays}
      />
      <Button title={t('common.apply')} onPress={() => onClose(days)} />
    </Sheet>
  );
}

/** `run()` offers what can be done to all the selected documents together. */
export function useBulkMenu(selection) {
  const {t} = useTranslation();
  const {outbox} = useServices();
  const options = useOptions();
  const sheets = useSheets();
  const save = useSave();
  const find = useFinder();
  // An old version is history, and stays as it was.
  const documents = compact(selection.ids.map(find)).filter(
    each => !each.nextVersionId,
  );
  const ids = documents.map(({id}) => id);
  const title = t('documents.count', {count: ids.length});

  async function change(values) {
    if (values) {
      await save(changingMany(documents, title, values));
      selection.clear();
    }
  }

  const choosing = (name, icon, choices) => ({
    icon,
    title: t(`documents.bulk.${name}`),
    onPress: () =>
      sheets
        .choose({title: t(`documents.bulk.${name}`), options: choices})
        .then(change),
  });
  const setting = field => option => ({
    ...option,
    value: {[field]: option.value},
  });

  async function archive() {
    const isSure = await sheets.confirm({
      title: t('documents.bulk.archiveTitle', {name: title}),
      text: t('documents.bulk.archiveText'),
      confirm: t('documents.notRenewing'),
    });
    await change(isSure && {notRenewing: true});
  }

  async function remove() {
    if (
      await sheets.confirm({
        title: t('common.deleteNamed', {name: title}),
        text: t('documents.bulk.deleteText'),
        confirm: t('common.delete'),
      })
    ) {
      const undo = () =>
        Promise.all(
          documents.map(each => outbox.save(about(each, 'restore'))),
        ).catch(showError);
      await save(aboutMany('deleteMany', title, {ids}), t('history.binned'), {
        title: t('common.undo'),
        onPress: undo,
      });
      selection.clear();
    }
  }

  return useAction(() =>
    ids.length === 0
      ? showToast(t('documents.bulk.onlyOld'))
      : sheets.menu({title}, [
          choosing(
            'reassign',
            'account-arrow-right-outline',
            [
              ...options.responsibles,
              {value: null, title: t('common.nobodyResponsible')},
            ].map(setting('responsibleUid')),
          ),
          choosing('move', 'domain', options.places),
          choosing(
            'category',
            'shape-outline',
            options.categoriesOf('document').map(setting('categoryId')),
          ),
          {
            icon: 'bell-outline',
            title: t('documents.bulk.reminderDays'),
            onPress: () =>
              sheets
                .open(ReminderDaysSheet)
                .then(reminderDays => change(reminderDays && {reminderDays})),
          },
          {
            icon: 'archive-outline',
            title: t('documents.notRenewing'),
            onPress: archive,
          },
          {
            icon: 'trash-can-outline',
            color: 'danger',
            title: t('common.delete'),
            onPress: remove,
          },
        ]),
  );
}
