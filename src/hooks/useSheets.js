import {useContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import ChoiceSheet from '../components/sheets/ChoiceSheet';
import ConfirmSheet from '../components/sheets/ConfirmSheet';
import {OpenLayerContext} from '../components/sheets/Layers';

/** Each resolves to what its sheet closed with, or undefined if it was dismissed. */
export function useSheets() {
  const {t} = useTranslation();
  const open = useContext(OpenLayerContext);
  return useMemo(
    () => ({
      /** `open(Component, props)` gives the component an `onClose(result)`. */
      open,
      choose: props => open(ChoiceSheet, props),
      confirm: props => open(ConfirmSheet, props),
      confirmDiscard: () =>
        open(ConfirmSheet, {
          title: t('common.discard.title'),
          text: t('common.discard.text'),
          confirm: t('common.discard.confirm'),
          cancel: t('common.discard.cancel'),
        }),
      /** Offers actions, {title, icon, onPress}, and runs the one chosen. */
      async menu(sheet, offered) {
        const actions = offered.filter(Boolean);
        const options = actions.map((action, value) => ({...action, value}));
        return actions[await open(ChoiceSheet, {...sheet, options})]?.onPress();
      },
    }),
    [open, t],
  );
}
