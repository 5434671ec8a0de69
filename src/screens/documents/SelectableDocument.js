import Card from '../../components/Card';
import RecordRow from '../../components/RecordRow';

/** A long press selects it. While any is selected, a tap does so too. */
export default function SelectableDocument({document, selected, onSelect}) {
  const others = selected.filter(({id}) => id !== document.id);
  const isSelected = others.length < selected.length;
  const toggle = () => onSelect(isSelected ? others : [...others, document]);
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
        {...(selected.length > 0 && asCheckbox)}
      />
    </Card>
  );
}
