import {useIsFocused, useRoute} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {fetchWorkspaceHolding} from '../api/workspaces';
import {useRecord} from '../hooks/useRecords';
import {useServices} from '../hooks/useServices';
import Loaded from './Loaded';
import Screen from './Screen';
import Scroll from './Scroll';

/** A link can name a record of another of the person's workspaces. Gives whether it may. */
function useFollowToItsWorkspace(isMissing) {
  const {client, session, person} = useServices();
  const {name, params} = useRoute();
  const {isLoading, data: hasMoved} = useQuery({
    queryKey: ['workspaceHolding', params.id],
    enabled: isMissing,
    gcTime: 0,
    async queryFn() {
      const {id = person.workspaceId} =
        (await fetchWorkspaceHolding(client, params.id)) ?? {};
      if (id !== person.workspaceId) {
        await session.switchWorkspace(id, {name, params});
      }
      return id !== person.workspaceId;
    },
  });
  return isLoading || hasMoved;
}

function Pending({kind, error}) {
  const {t} = useTranslation();
  const mayBeElsewhere = useFollowToItsWorkspace(error?.code === 'not_found');
  return (
    <Screen title={t(`${kind}s.one`)}>
      <Scroll>
        <Loaded query={{error: !mayBeElsewhere && error}} />
      </Scroll>
    </Screen>
  );
}

/** Makes a route of a screen that takes the `document` or `expense` with its `id`. */
export const recordScreen = (kind, Content) =>
  function RecordScreen({navigation, route}) {
    const query = useRecord(route.params.id);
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
 * With `redoing`, a refused edit, its `initialValues` are those of that edit.
 */
export const recordForm = (kind, Content) =>
  function RecordForm({navigation, route: {params}}) {
    const query = useRecord(params.id);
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
