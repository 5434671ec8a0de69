import {withExpiryAfterIssue} from '@foredue/domain/schemas/documents';
import {rowCorrection} from '@foredue/domain/schemas/imports';
import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {correctImportRow} from '../../api/imports';
import Banner from '../../components/Banner';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import {joined} from '../../hooks/useFormat';
import {useWriteForm} from '../../hooks/useWriteForm';
import DetailFields, {BLANK_DOCUMENT} from '../documents/DetailFields';
import ExpiryFields, {chosenExpiry} from '../documents/ExpiryFields';
import HolderField from '../documents/HolderField';

const schema = withExpiryAfterIssue(
  rowCorrection.extend({expiryDate: chosenExpiry}),
);

export default function ImportRowScreen({
  route: {
    params: {importId, row},
  },
}) {
  const {t} = useTranslation();
  const troubled = row.problems.map(({field}) => field);
  const form = useWriteForm(
    schema,
    pick({...BLANK_DOCUMENT, ...row.values}, Object.keys(BLANK_DOCUMENT)),
    // A field that is saved empty settles its problem too.
    (client, changes, values) =>
      correctImportRow(client, importId, row.key, {
        ...changes,
        ...pick(values, troubled),
      }),
  );

  return (
    <FormScreen form={form} title={t('imports.row', row)}>
      {row.problems.map(({field, code, text}) => (
        <Banner
          key={field}
          tone="danger"
          text={joined(
            t(`common.fields.${field}`),
            text && `“${text}”`,
            t(`problems.row_${code}`),
          )}
        />
      ))}
      <TextField name="title" />
      <HolderField />
      <ExpiryFields />
      <DetailFields />
    </FormScreen>
  );
}
