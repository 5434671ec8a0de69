import {actionOn, documentNumbered} from '@foredue/domain/matching';
import {useTranslation} from 'react-i18next';
import {joined, useFormat} from '../../hooks/useFormat';
import {useServices} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {creating, renewingWith} from '../../sync/edits';

/** Gives `editFor(values)`: the edit that adds a document or, if its author says so, renews the one with its number. */
export function useCreation() {
  const {t} = useTranslation();
  const format = useFormat();
  const sheets = useSheets();
  const {outbox} = useServices();

  return values => {
    const known = documentNumbered(outbox.shown.getState(), values);
    if (!known) {
      return creating('document', values);
    }
    const isLater = actionOn(known, values) === 'renew';
    return sheets.choose({
      title: t('documents.sameNumber.title', {title: known.title}),
      text: joined(
        known.holder,
        format.place(known),
        known.expiryDate &&
          t('documents.until', {to: format.day(known.expiryDate)}),
      ),
      options: [
        {
          value: renewingWith(known, values),
          icon: 'autorenew',
          title: t('documents.sameNumber.renewal'),
          detail: !isLater && t('problems.expiryNotLater'),
          disabled: !isLater,
        },
        {
          value: creating('document', values),
          icon: 'plus',
          title: t('documents.sameNumber.separate'),
        },
      ],
    });
  };
}
