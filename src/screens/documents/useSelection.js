import {MAX_SELECTED} from '@foredue/domain/schemas/documents';
import {useIsFocused} from '@react-navigation/native';
import {xor} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useBackButton} from '../../hooks/useBackButton';

/** The ids of the rows that are picked out. Android's back button ends it. */
export function useSelection() {
  const [ids, setIds] = useState(null);
  const selection = useMemo(
    () => ({
      ids: ids ?? [],
      isOn: ids !== null,
      select: chosen => setIds(chosen.slice(0, MAX_SELECTED)),
      toggle: id => setIds(xor(ids ?? [], [id])),
      clear: () => setIds(null),
    }),
    [ids],
  );
  useBackButton(useIsFocused() && selection.isOn && selection.clear);
  return selection;
}
