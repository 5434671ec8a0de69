import {useTranslation} from 'react-i18next';
import Avatar from '../../components/Avatar';
import RecordRow, {
  RowEnd,
  dayOfRow,
  isAboutNotice,
} from '../../components/RecordRow';
import Text from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {useWorkspace} from '../../hooks/useWorkspace';

const DAY_COLORS = {expired: 'danger', expiring: 'warning'};

function Deadline({document}) {
  const {t} = useTranslation();
  const format = useFormat();
  const day = dayOfRow(document);
  const color = DAY_COLORS[document.status];
  const note =
    (document.renewalStartedAt && t('documents.started')) ||
    (isAboutNotice(document) && t('notice.give')) ||
    (document.status === 'expiring' && t('common.status.expiring'));

  return (
    <RowEnd>
      <Text
        variant={color ? 'tag' : 'caption'}
        color={color ?? 'muted'}
        maxFontSizeMultiplier={1.3}>
        {day && format.when(day)}
      </Text>
      {note && (
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
          {note}
        </Text>
      )}
    </RowEnd>
  );
}

/** A row of the Documents list. A long press selects it, and while any is selected a tap does too. */
export default function DocumentRow({document, selection}) {
  const {t} = useTranslation();
  const {isAlone} = useWorkspace();
  const isSelected = selection.ids.includes(document.id);
  const toggle = () => selection.toggle(document.id);
  const asCheckbox = {
    icon: isSelected ? 'checkbox-marked' : 'checkbox-blank-outline',
    'aria-selected': isSelected,
    onPress: toggle,
  };

  return (
    <RecordRow
      record={document}
      onLongPress={toggle}
      accessibilityActions={[{name: 'select', label: t('documents.select')}]}
      onAccessibilityAction={toggle}
      {...(document.status !== 'archived' && {
        end: (
          <>
            <Deadline document={document} />
            {!isAlone && <Avatar uid={document.responsibleUid} />}
          </>
        ),
      })}
      {...(selection.isOn && asCheckbox)}
    />
  );
}
