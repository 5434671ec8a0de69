import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {useWriteForm} from '../../hooks/useWriteForm';

/** The form of a company, branch or category. With no `id` it adds one, with `fixed`. */
export function useEntryForm({create, change}, schema, {id, shown, fixed}) {
  const [newId] = useState(() => uuid());
  // If the id is taken, an earlier try went through and its reply was lost.
  const add = (client, values) =>
    create(client, {...values, ...fixed, id: newId}).catch(error =>
      error.fields?.id ? change(client, newId, values) : Promise.reject(error),
    );
  return useWriteForm(schema, shown, (client, changes, values) =>
    id ? change(client, id, changes) : add(client, values),
  );
}
