import {useTranslation} from 'react-i18next';
import Button from '../Button';
import Sheet from './Sheet';

export default function ConfirmSheet({
  confirm,
  cancel,
  color = 'danger',
  onClose,
  ...sheet
}) {
  const {t} = useTranslation();
  return (
    <Sheet onClose={onClose} {...sheet}>
      <Button title={confirm} color={color} onPress={() => onClose(true)} />
      <Button
        title={cancel ?? t('common.cancel')}
        look="outlined"
        onPress={() => onClose(false)}
      />
    </Sheet>
  );
}
