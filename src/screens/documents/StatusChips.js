import {documentsIn} from '@foredue/domain/lists';
import {isNotStarted} from '@foredue/domain/status';
import {omit} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Chip, {ChipBar} from '../../components/Chip';
import {useFigures} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';

const STATUSES = ['expiring', 'expired', 'active'];

export default function StatusChips({filters, query, onChange}) {
  const {t} = useTranslation();
  const {me, can, isAlone, today} = useWorkspace();
  const anyStatus = omit(filters, ['status', 'notStarted']);
  const documents = useFigures(documentsIn, {...anyStatus, q: query});
  const titled = (key, isCounted) =>
    documents ? `${t(key)} ${documents.filter(isCounted).length}` : t(key);
  const isMine = filters.responsibleUid === me.uid;

  return (
    <ChipBar>
      <Chip
        title={titled('common.all', Boolean)}
        isChosen={!filters.status && !filters.notStarted}
        onPress={() => onChange(anyStatus)}
      />
      {can('manageItems') && !isAlone && (
        <Chip
          role="checkbox"
          title={titled(
            'common.mine',
            ({responsibleUid}) => responsibleUid === me.uid,
          )}
          isChosen={isMine}
          onPress={() =>
            onChange({...filters, responsibleUid: isMine ? undefined : me.uid})
          }
        />
      )}
      <Chip
        title={titled('documents.notStarted', document =>
          isNotStarted(document, today),
        )}
        isChosen={Boolean(filters.notStarted)}
        onPress={() => onChange({...anyStatus, notStarted: true})}
      />
      {STATUSES.map(status => (
        <Chip
          key={status}
          title={titled(
            `common.status.${status}`,
            document => document.status === status,
          )}
          isChosen={filters.status === status}
          onPress={() => onChange({...anyStatus, status})}
        />
      ))}
    </ChipBar>
  );
}
