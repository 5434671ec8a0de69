import {touches} from '@foredue/domain/changes';
import {changeFileKeys} from '@foredue/domain/files';
import {FILING_FIELDS} from '@foredue/domain/filing';
import {latestVersionOf} from '@foredue/domain/records';
import {useNavigation} from '@react-navigation/native';
import {isNil, omitBy, pick} from 'es-toolkit';
import {useFinder} from '../../hooks/useRecords';
import {useServices} from '../../hooks/useServices';
import {useWorkspace} from '../../hooks/useWorkspace';

const FORMS = {document: 'DocumentForm', expense: 'ExpenseForm'};

/** A function that reopens a refused edit in its form, on the newest version. Null if it has no form. */
export function useRedo(edit) {
  const navigation = useNavigation();
  const {outbox} = useServices();
  const {can, find: findInDirectory} = useWorkspace();
  const record = latestVersionOf(useFinder(), edit.id);
  // If a colleague has renewed it as far, only the paper and its details are left to add.
  const isRenewal =
    edit.action === 'renew' && edit.body.expiryDate > record?.expiryDate;
  const form = isRenewal ? 'Renew' : FORMS[edit.kind];

  function initialValues() {
    const bodies = outbox.unsentWith(edit).map(({body}) => body);
    const values = Object.assign(record ? {} : {title: edit.title}, ...bodies);
    const goneFiling = FILING_FIELDS.filter(
      field => values[field] && !findInDirectory(values[field]),
    );
    return {
      ...(edit.action === 'renew' && record && !isRenewal
        ? omitBy(pick(values, ['number', 'issueDate']), isNil)
        : values),
      ...Object.fromEntries(goneFiling.map(field => [field, null])),
      fileKeys: bodies.reduce(
        changeFileKeys,
        (record && !isRenewal ? record : edit.body).fileKeys ?? [],
      ),
    };
  }

  const hasForm =
    form &&
    ['create', 'change', 'renew'].includes(edit.action) &&
    !touches(edit.body, ['notRenewing', 'renewalStarted', 'noticeDecision']);
  return hasForm && can(record ? 'editItems' : 'manageItems')
    ? () =>
        navigation.navigate(form, {
          id: record?.id,
          initialValues: initialValues(),
          redoing: edit,
        })
    : null;
}
