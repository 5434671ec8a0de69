import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import RecordRow from '../../components/RecordRow';

/** A long press selects it. While any is selected, a tap does so too. */
export default function SelectableDocument({document, selection}) {
  const {t} = useTranslation();
  const isSelected = selection.ids.includes(document.id);
  const toggle = () => selection.toggle(document.id);
  const asCheckbox = {
    icon: isSelected ? 'checkbox-marked' : 'checkbox-blank-outline',
    'aria-selected': isSelected,
    onPress: toggle,
  };
  return (
    <Card>
      <RecordRow
        record={document}
        onLongPress={toggle}
        accessibilityActions={[{name: 'select', label: t('documents.select')}]}
        onAccessibilityAction={toggle}
        {...(selection.isOn && asCheckbox)}
      />
    </Card>
  );
}
