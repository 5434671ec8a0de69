import {groupBy, pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Facts from '../../components/Facts';
import List from '../../components/List';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SideBySide from '../../components/SideBySide';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import {useAction} from '../../hooks/useAction';
import {useSave} from '../../hooks/useSave';
import {useEdits, useServices} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {restoring} from '../../sync/edits';
import FileRow from '../files/FileRow';
import RecordFiles from '../files/RecordFiles';
import {useFieldWords} from './useFieldWords';
import {useRedo} from './useRedo';

const describe = (t, {kind, action, file}) =>
  file
    ? t('changes.attach', {name: file.name})
    : t(`changes.${kind}.${action}`);

function Waiting({edit}) {
  const {t} = useTranslation();
  const {outbox} = useServices();
  return (
    <Card>
      <Row
        icon="clock-outline"
        title={edit.title}
        detail={describe(t, edit)}
        end={<Tag title={t('changes.waitingTag')} />}
      />
      {edit.file && (
        <FileRow
          fileKey={edit.file.localKey}
          hasFailedBefore={edit.uploadFailed}
          onRetry={() => outbox.retry(edit)}
          onRemove={() => outbox.discard(edit)}
        />
      )}
    </Card>
  );
}

function Refused({edit}) {
  const {t} = useTranslation();
  const {outbox} = useServices();
  const sheets = useSheets();
  const wordsFor = useFieldWords(edit.id);
  const {message, fields = {}} = edit.refusal;
  const retry = useAction(() => outbox.retry(edit));
  const redo = useRedo(edit);
  const discard = useAction(async () => {
    const isSure = await sheets.confirm({
      title: t('changes.discardTitle'),
      text: t('changes.discardText'),
      confirm: t('common.discard.confirm'),
    });
    return isSure && outbox.discard(edit);
  });
  const reasons = Object.entries(fields).map(
    ([field, problem]) => `${t(`common.fields.${field}`)}: ${problem}`,
  );

  return (
    <Card isPadded>
      <Text variant="strong">{edit.title}</Text>
      <Text variant="small" color="muted">
        {t('changes.notSaved', {change: describe(t, edit)})}
      </Text>
      <Banner tone="danger" text={reasons.join('\n') || message} />
      {edit.file ? (
        <RecordFiles record={edit} fileKeys={[edit.file.localKey]} />
      ) : (
        <Facts
          facts={wordsFor(
            edit.body ?? {},
            edit.action === 'change' && t('changes.empty'),
          )}
        />
      )}
      <SideBySide>
        <Button
          look="outlined"
          color="danger"
          title={t('common.discard.confirm')}
          onPress={discard.run}
        />
        <Button
          look={redo ? 'outlined' : 'filled'}
          title={t('common.retry')}
          isBusy={retry.isRunning}
          onPress={retry.run}
        />
      </SideBySide>
      {redo && (
        <Button
          icon="pencil-outline"
          title={t('changes.redo')}
          onPress={redo}
        />
      )}
    </Card>
  );
}

function Overwrote({edit}) {
  const {t} = useTranslation();
  const {outbox} = useServices();
  const wordsFor = useFieldWords(edit.id);
  const save = useSave();
  const wasDeleted = edit.action === 'delete';
  // Selected documents are told apart by their titles, and a series' instances by their due dates.
  const replaced = Object.values(
    groupBy(edit.overwritten, ({id, dueDate}) => id ?? dueDate),
  ).map(values => ({
    ...pick(values[0], ['title', 'dueDate']),
    ...Object.fromEntries(values.map(({field, value}) => [field, value])),
  }));
  const restore = useAction(() =>
    save(restoring(edit), t('history.restored')).then(() =>
      outbox.discard(edit),
    ),
  );
  return (
    <Card isPadded>
      <Text variant="strong">{edit.title}</Text>
      <Banner
        text={t(wasDeleted ? 'changes.deletedChanged' : 'changes.overwrote')}
      />
      {replaced.map((values, place) => (
        <Facts
          key={place}
          facts={{
            ...wordsFor(values, t('changes.empty')),
            fileKeys:
              values.fileKeys &&
              t('files.count', {count: values.fileKeys.length}),
          }}
        />
      ))}
      {wasDeleted && (
        <Button title={t('history.restore')} onPress={restore.run} />
      )}
      <Button
        look="outlined"
        title={t('changes.understood')}
        onPress={() => outbox.discard(edit)}
      />
    </Card>
  );
}

const BY_STATE = {refused: Refused, overwrote: Overwrote, waiting: Waiting};

function renderEdit({item}) {
  const Edit = BY_STATE[item.state];
  return <Edit edit={item} />;
}

export default function ChangesScreen() {
  const {t} = useTranslation();
  const edits = useEdits();
  const data = Object.keys(BY_STATE).flatMap(state =>
    edits.filter(edit => edit.state === state),
  );
  return (
    <Screen title={t('changes.title')}>
      <List
        list={{data}}
        keyExtractor={edit => edit.key}
        renderItem={renderEdit}
        empty={{
          icon: 'cloud-check-outline',
          title: t('changes.none'),
          text: t('changes.noneText'),
        }}
      />
    </Screen>
  );
}
