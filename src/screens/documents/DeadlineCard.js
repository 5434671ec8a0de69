import {deadlinesOf, needsPerson, outcomeOf} from '@foredue/domain/deadlines';
import {otherwiseText} from '@foredue/domain/headlines';
import {termStartOf} from '@foredue/domain/renewal';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import SwitchRow from '../../components/SwitchRow';
import {StatusTag} from '../../components/Tag';
import Text from '../../components/Text';
import {useAction} from '../../hooks/useAction';
import {useFormat} from '../../hooks/useFormat';
import {useFinder} from '../../hooks/useRecords';
import {useServices} from '../../hooks/useServices';
import {useWorkspace} from '../../hooks/useWorkspace';
import {space} from '../../styles/theme';
import {changing} from '../../sync/edits';
import Timeline from './Timeline';
import {useDecisions} from './useDecisions';

function Term({document}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {today} = useWorkspace();
  const start = termStartOf(document, useFinder()(document.previousVersionId));
  const {notice, expiry} = deadlinesOf(document);
  const color = document.status === 'expired' ? 'danger' : 'primary';
  return (
    <Timeline
      color={color}
      marks={compact([
        start < today && start && {day: start, label: format.day(start)},
        {day: today, label: t('common.distance.today'), color},
        notice && {day: notice, label: t('notice.short'), color: 'warningMark'},
        {day: expiry, label: format.day(expiry), color: 'outline'},
      ])}
    />
  );
}

function Deadline({document}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {today} = useWorkspace();
  const {expiryDate, openNotice, status, notRenewing} = document;
  const day = openNotice ?? expiryDate;
  const isCurrent = Boolean(day) && status !== 'archived';

  function headline() {
    if (!day) {
      return t('documents.doesNotExpire');
    }
    const outcome = isCurrent ? outcomeOf(document) : 'expires';
    return t(
      openNotice
        ? 'notice.by'
        : `documents.deadline.${day < today ? 'expired' : outcome}`,
      {date: format.day(day)},
    );
  }

  const note = notRenewing
    ? t('documents.notRenewingText')
    : isCurrent &&
      compact([format.distance(day), otherwiseText(t, today, document)]).join(
        '. ',
      );

  return (
    <View style={styles.deadline}>
      <View style={styles.top}>
        <Text variant="amount" style={styles.headline}>
          {headline()}
        </Text>
        <StatusTag status={status} />
      </View>
      {Boolean(note) && (
        <Text variant="small" color="muted">
          {note}
        </Text>
      )}
      {isCurrent && <Term document={document} />}
    </View>
  );
}

/** The next deadline, and what has been done about it. */
export default function DeadlineCard({document}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {outbox} = useServices();
  const {canEdit, isAlone, today} = useWorkspace();
  const {undo} = useDecisions(document);
  const setStarted = useAction(renewalStarted =>
    outbox.save(changing(document, {renewalStarted})),
  );
  const {status, noticeDecision, renewalStartedAt, renewalStartedBy} = document;
  const started = {
    title: t('documents.renewalStarted'),
    detail: renewalStartedAt
      ? `${format.person(renewalStartedBy)}, ${format.instant(renewalStartedAt)}`
      : !isAlone && t('documents.renewalStartedHint'),
  };
  const isOpen =
    Boolean(document.expiryDate) &&
    status !== 'archived' &&
    needsPerson(document, today);

  return (
    <Card>
      <Deadline document={document} />
      {Boolean(noticeDecision) && (
        <Row
          title={t(`notice.decided.${noticeDecision}`)}
          action={undo && <Button look="text" style={styles.undo} {...undo} />}
        />
      )}
      {isOpen && canEdit(document) && (
        <SwitchRow
          {...started}
          value={Boolean(renewalStartedAt)}
          onChange={setStarted.run}
        />
      )}
      {isOpen && !canEdit(document) && Boolean(renewalStartedAt) && (
        <Row {...started} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  deadline: {gap: space.xs, padding: space.gap},
  top: {flexDirection: 'row', alignItems: 'flex-start', gap: space.s},
  headline: {flex: 1},
  undo: {paddingHorizontal: space.s},
});
