import {useTranslation} from 'react-i18next';
import {useSheets} from '../../hooks/useSheets';

/** Gives `ask(title)`, which resolves to 'one', 'future', or nothing if dismissed. */
export function useSeriesScope() {
  const {t} = useTranslation();
  const sheets = useSheets();
  return title =>
    sheets.choose({
      title,
      options: [
        {value: 'one', icon: 'calendar-outline', title: t('expenses.thisOne')},
        {
          value: 'future',
          icon: 'calendar-arrow-right',
          title: t('expenses.allFuture'),
          detail: t('expenses.allFutureText'),
        },
      ],
    });
}
