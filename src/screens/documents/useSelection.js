import {useIsFocused} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useBackButton} from '../../hooks/useBackButton';

/** The ids of the rows that are picked out. Android's back button ends it. */
export function useSelection() {
  const [ids, setIds] = useState([]);
  const selection = useMemo(
    () => ({
      ids,
      isOn: ids.length > 0,
      toggle: id =>
        setIds(
          ids.includes(id) ? ids.filter(each => each !== id) : [...ids, id],
        ),
      clear: () => setIds([]),
    }),
    [ids],
  );
  useBackButton(useIsFocused() && selection.isOn && selection.clear);
  return selection;
}
