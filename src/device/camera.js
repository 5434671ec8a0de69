import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {AppState, StyleSheet, View} from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import {toFileUri} from './disk';
import {photoName} from './photoName';

function useIsInForeground() {
  const [appState, setAppState] = useState(AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  return appState !== 'background';
}

function Viewfinder({ref, style, torch, onUnavailable}) {
  const [backCamera, setBackCamera] = useState(null);
  const [status, setStatus] = useState('stopped');
  const isInForeground = useIsInForeground();
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});

  useEffect(() => {
    getDefaultCameraDevice('back')
      .then(found => (found ? setBackCamera(found) : setStatus('unavailable')))
      .catch(() => setStatus('unavailable'));
  }, []);

  const reportUnavailable = useEffectEvent(() => onUnavailable?.());
  useEffect(() => {
    if (status === 'unavailable') {
      reportUnavailable();
    }
  }, [status]);

  useImperativeHandle(ref, () => ({
    async capture() {
      const {filePath} = await photoOutput.capturePhotoToFile({}, {});
      const type = 'image/jpeg';
      return {uri: toFileUri(filePath), name: photoName(type), type};
    },
  }));

  // A refused torch change arrives here too, and leaves the camera running.
  const handleError = () =>
    setStatus(current => (current === 'running' ? current : 'unavailable'));

  // Android refuses any torch mode, even "off", until the camera runs.
  const canSetTorch = status === 'running' && backCamera.hasTorch;
  const torchMode = torch ? 'on' : 'off';

  return (
    <View style={style}>
      {backCamera && (
        <Camera
          style={StyleSheet.absoluteFill}
          device={backCamera}
          outputs={[photoOutput]}
          isActive={isInForeground}
          torchMode={canSetTorch ? torchMode : undefined}
          resizeMode="contain"
          // Held flat over a page, a phone can't tell which way is up.
          orientationSource="interface"
          enableNativeTapToFocusGesture
          onStarted={() => setStatus('running')}
          onStopped={() => setStatus('stopped')}
          onError={handleError}
        />
      )}
    </View>
  );
}

export const camera = {
  requestPermission: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' ||
    VisionCamera.requestCameraPermission(),
  Viewfinder,
};
