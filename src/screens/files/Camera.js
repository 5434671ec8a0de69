import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import Page from '../../components/Page';
import SideBySide from '../../components/SideBySide';
import {showToast} from '../../components/toasts';
import {useAction} from '../../hooks/useAction';
import {useDevice} from '../../hooks/useServices';
import {themed} from '../../styles/theme';

/** Photographs up to `limit` pages, one after another, and closes with them. */
export default function Camera({limit, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {Viewfinder} = useDevice().camera;
  const viewfinder = useRef(null);
  const [pages, setPages] = useState([]);
  const [shot, setShot] = useState(null);
  const [torch, setTorch] = useState(false);
  const capture = useAction(async () =>
    setShot(await viewfinder.current.capture()),
  );

  function nextPage() {
    setPages([...pages, shot]);
    setShot(null);
  }

  function giveUp() {
    showToast(t('files.cameraUnavailable'));
    onClose(pages);
  }

  const reviewing = shot && (
    <>
      <SideBySide>
        <Button
          look="outlined"
          icon="camera-retake-outline"
          title={t('files.retake')}
          onPress={() => setShot(null)}
        />
        {pages.length + 1 < limit && (
          <Button
            look="outlined"
            icon="plus"
            title={t('files.nextPage')}
            onPress={nextPage}
          />
        )}
      </SideBySide>
      <Button
        title={t('files.usePhotos', {count: pages.length + 1})}
        onPress={() => onClose([...pages, shot])}
      />
    </>
  );
  const aiming = (
    <SideBySide>
      {pages.length > 0 && (
        <Button
          look="outlined"
          title={t('files.usePhotos', {count: pages.length})}
          onPress={() => onClose(pages)}
        />
      )}
      <Button
        icon="camera"
        title={t('files.capture')}
        isBusy={capture.isRunning}
        onPress={capture.run}
      />
    </SideBySide>
  );

  return (
    <Page
      title={t('files.page', {page: pages.length + 1})}
      onBack={() => onClose(pages)}
      actions={[
        {
          icon: torch ? 'flashlight' : 'flashlight-off',
          label: t('files.torch'),
          role: 'switch',
          'aria-checked': torch,
          onPress: () => setTorch(!torch),
        },
      ]}
      footer={reviewing ?? aiming}>
      <View style={styles.stage}>
        <Viewfinder
          ref={viewfinder}
          style={styles.stage}
          torch={torch && !shot}
          onUnavailable={giveUp}
        />
        {shot && (
          <Image
            source={{uri: shot.uri}}
            resizeMode="contain"
            resizeMethod="resize"
            style={[StyleSheet.absoluteFill, styles.stage]}
          />
        )}
      </View>
    </Page>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({stage: {flex: 1, backgroundColor: colors.stage}}),
);
