import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecord} from '../hooks/useRecords';
import Loaded from './Loaded';
import Screen from './Screen';
import Scroll from './Scroll';

function Pending({kind, error}) {
  const {t} = useTranslation();
  return (
    <Screen title={t(`${kind}s.one`)}>
      <Scroll>
        <Loaded query={{error}} />
      </Scroll>
    </Screen>
  );
}

/** Makes a route of a screen that takes the `document` or `expense` with its `id`. */
export const recordScreen = (kind, Content) =>
  function RecordScreen({navigation, route}) {
    const query = useRecord(kind, route.params.id);
    const isFocused = useIsFocused();
    const [record, setRecord] = useState(query.data);
    // A deleted record stays on its screen while that slides away.
    if (query.data !== record && (query.data || isFocused)) {
      setRecord(query.data);
    }
    const props = {[kind]: record, navigation};
    return record ? (
      <Content {...props} />
    ) : (
      <Pending kind={kind} error={query.error} />
    );
  };

/**
 * The same for a form, which has no `id` when it adds. It keeps the record as
 * it first saw it: what was typed survives a change made elsewhere, and only
 * what its author changed counts as changed.
 */
export const recordForm = (kind, Content) =>
  function RecordForm({navigation, route: {params}}) {
    const query = useRecord(kind, params.id);
    const [record, setRecord] = useState(query.data);
    if (query.data && !record) {
      setRecord(query.data);
    }
    const props = {...params, [kind]: record, navigation};
    return params.id && !record ? (
      <Pending kind={kind} error={query.error} />
    ) : (
      <Content {...props} />
    );
  };
