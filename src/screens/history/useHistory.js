import {fetchActivity, fetchBin, fetchHistory} from '../../api/history';
import {useServerList} from '../../hooks/useServerQuery';

export const useHistory = record =>
  useServerList(['history', record.id], (client, page) =>
    fetchHistory(client, record, page),
  );

export const useActivity = () => useServerList(['activity'], fetchActivity);

export const useBin = () => useServerList(['bin'], fetchBin);
