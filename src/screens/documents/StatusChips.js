import {keepPreviousData} from '@tanstack/react-query';
import {omit} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {fetchDocumentCounts} from '../../api/documents';
import Chip, {ChipBar} from '../../components/Chip';
import {useTally} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {documentList} from '../../sync/lists';
import {shiftCounts} from '../../sync/tallies';

const STATUSES = ['expiring', 'expired', 'active'];

export default function StatusChips({filters, query, onChange}) {
  const {t} = useTranslation();
  const {me, can} = useWorkspace();
  const anyStatus = omit(filters, ['status']);
  const counted = {...anyStatus, q: query};
  const {data, shifts} = useTally(
    ['documentCounts', counted],
    client => fetchDocumentCounts(client, counted),
    documentList(counted),
    {placeholderData: keepPreviousData},
  );
  const counts = data && shiftCounts(data, shifts);
  const withCount = (title, statuses) =>
    counts
      ? `${title} ${statuses.reduce((all, status) => all + counts[status], 0)}`
      : title;
  const isMine = filters.responsibleUid === me.uid;

  return (
    <ChipBar>
      <Chip
        title={withCount(t('common.all'), STATUSES)}
        isChosen={!filters.status}
        onPress={() => onChange(anyStatus)}
      />
      {STATUSES.map(status => (
        <Chip
          key={status}
          title={withCount(t(`common.status.${status}`), [status])}
          isChosen={filters.status === status}
          onPress={() => onChange({...filters, status})}
        />
      ))}
      {can('manageItems') && (
        <Chip
          role="checkbox"
          title={t('common.mine')}
          isChosen={isMine}
          onPress={() =>
            onChange({...filters, responsibleUid: isMine ? undefined : me.uid})
          }
        />
      )}
    </ChipBar>
  );
}
