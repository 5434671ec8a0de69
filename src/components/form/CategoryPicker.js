import {useMutation} from '@tanstack/react-query';
import {compact} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {categoryCalls} from '../../api/companies';
import {useOptions} from '../../hooks/useOptions';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWrite} from '../../hooks/useWrite';
import Button from '../Button';
import Sheet from '../sheets/Sheet';
import {messageOf} from '../toasts';
import IconPicker from './IconPicker';
import {Picker} from './Pickers';
import {TextBox, renderInSheet} from './TextField';

const NEW = 'new';

/** Closes with the new category's id. */
function NewCategorySheet({kind, onClose}) {
  const {t} = useTranslation();
  const write = useWrite();
  const [name, setName] = useState('');
  const [icon, setIcon] = useState(null);
  const add = useMutation({
    mutationFn: () => write(categoryCalls.create, {kind, name, icon}),
    onSuccess: ({id}) => onClose(id),
  });
  return (
    <Sheet title={t('companies.addCategory')} onClose={onClose}>
      <TextBox
        label={t('common.fields.name')}
        value={name}
        onChange={setName}
        error={
          add.error && {
            type: 'server',
            message: add.error.fields?.name ?? messageOf(add.error),
          }
        }
        render={renderInSheet}
      />
      <IconPicker value={icon} onChange={setIcon} />
      <Button
        title={t('common.add')}
        isBusy={add.isPending}
        onPress={() => add.mutate()}
      />
    </Sheet>
  );
}

export default function CategoryPicker({kind, value, ...picker}) {
  const {t} = useTranslation();
  const sheets = useSheets();
  const {can, nameOf} = useWorkspace();
  const options = useOptions().categoriesOf(kind);
  const adding = can('manageDefaults') && {
    value: NEW,
    icon: 'plus',
    title: t('companies.addCategory'),
  };

  async function ask() {
    const chosen = await sheets.choose({
      title: picker.label,
      options: compact([...options, adding]),
      chosen: value,
    });
    return chosen === NEW ? sheets.open(NewCategorySheet, {kind}) : chosen;
  }

  return <Picker shown={nameOf(value)} ask={ask} {...picker} />;
}
