import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecord} from '../hooks/useRecords';
import Loaded from './Loaded';
import Screen from './Screen';
import Scroll from './Scroll';

function Pending({kind, query}) {
  const {t} = useTranslation();
  return (
    <Screen title={t(`${kind}s.one`)}>
      <Scroll>
        <Loaded query={query} />
      </Scroll>
    </Screen>
  );
}

/** Makes a route of a screen that takes the `document` or `expense` with its `id`. */
export const recordScreen = (kind, Content) =>
  function RecordScreen({navigation, route}) {
    const query = useRecord(kind, route.params.id);
    const props = {[kind]: query.data, navigation};
    return query.data ? (
      <Content {...props} />
    ) : (
      <Pending kind={kind} query={query} />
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
      <Pending kind={kind} query={{error: query.error}} />
    ) : (
      <Content {...props} />
    );
  };
