import {documentCountsIn} from '@foredue/domain/figures';
import {omit} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Chip, {ChipBar} from '../../components/Chip';
import {useFigures} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';

const STATUSES = ['expiring', 'expired', 'active'];

export default function StatusChips({filters, query, onChange}) {
  const {t} = useTranslation();
  const {me, can} = useWorkspace();
  const anyStatus = omit(filters, ['status']);
  const counts = useFigures(documentCountsIn, {...anyStatus, q: query});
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
