import {MAX_FILE_BYTES} from '@foredue/domain/files';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ApiError} from '../../api/client';
import {startImport} from '../../api/imports';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Meter from '../../components/Meter';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import Section from '../../components/Section';
import {useAction} from '../../hooks/useAction';
import {joined, useFormat} from '../../hooks/useFormat';
import {useIsOnline, useServices} from '../../hooks/useServices';
import {useImports} from './useImport';

function useChooseSheet(onProgress) {
  const navigation = useNavigation();
  const {device, client} = useServices();

  return useAction(async () => {
    const picked = await device.pickers.pickSpreadsheet();
    if (!picked) {
      return;
    }
    const path = 'exports/sheet';
    const {size} = await device.files.keep(picked, path);
    if (size > MAX_FILE_BYTES) {
      throw new ApiError('file_too_large');
    }
    const part = await device.files.formPart({
      path,
      name: 'sheet',
      type: 'application/octet-stream',
    });
    const {id} = await startImport(client, {
      part,
      name: picked.name,
      onProgress,
    });
    navigation.navigate('Import', {id});
  });
}

export default function ImportsScreen({navigation}) {
  const {t} = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState(0);
  const choose = useChooseSheet(setProgress);
  const {data: earlier = []} = useImports();

  return (
    <Screen
      title={t('common.screens.Imports')}
      footer={
        <>
          {choose.isRunning && <Meter share={progress} />}
          <Button
            icon="table-arrow-left"
            title={t(isOnline ? 'imports.choose' : 'imports.offline')}
            disabled={!isOnline}
            isBusy={choose.isRunning}
            onPress={choose.run}
          />
        </>
      }>
      <Scroll>
        <EmptyState
          icon="table-large"
          title={t('imports.invitation')}
          text={t('imports.invitationText')}
        />
        {earlier.length > 0 && (
          <Section title={t('imports.earlier')}>
            <Card>
              {earlier.map(({id, name, state, createdAt}) => (
                <Row
                  key={id}
                  title={name}
                  detail={joined(
                    t(`imports.states.${state}`),
                    format.instant(createdAt),
                  )}
                  onPress={() => navigation.navigate('Import', {id})}
                />
              ))}
            </Card>
          </Section>
        )}
      </Scroll>
    </Screen>
  );
}
