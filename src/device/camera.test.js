import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {AppState} from 'react-native';
import {getDefaultCameraDevice} from 'react-native-vision-camera';
import {camera} from './camera';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: () => ({
    capturePhotoToFile: async () => ({filePath: '/tmp/photo.jpg'}),
  }),
}));

async function showViewfinder(props, backCamera = {hasTorch: true}) {
  getDefaultCameraDevice.mockResolvedValue(backCamera);
  render(<camera.Viewfinder {...props} />);
  await act(async () => {});
}

const nativeCamera = () => screen.UNSAFE_getByType('Camera').props;

test('a capture is a JPEG with a file URI', async () => {
  const ref = createRef();
  await showViewfinder({ref});

  expect(await ref.current.capture()).toMatchObject({
    uri: 'file:///tmp/photo.jpg',
    type: 'image/jpeg',
  });
});

test('a phone with no camera says it is unavailable', async () => {
  const onUnavailable = jest.fn();

  await showViewfinder({onUnavailable}, null);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('a camera that fails to start is unavailable', async () => {
  const onUnavailable = jest.fn();
  await showViewfinder({onUnavailable});

  act(() => nativeCamera().onError(new Error('Camera is disabled')));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('a refused torch change does not close a running camera', async () => {
  const onUnavailable = jest.fn();
  await showViewfinder({onUnavailable});
  act(() => nativeCamera().onStarted());

  act(() => nativeCamera().onError(new Error('Torch is busy')));

  expect(onUnavailable).not.toHaveBeenCalled();
});

test('the torch is set only once the camera runs', async () => {
  await showViewfinder({torch: true});
  expect(nativeCamera().torchMode).toBeUndefined();

  act(() => nativeCamera().onStarted());

  expect(nativeCamera().torchMode).toBe('on');
});

test('the camera pauses in the background', async () => {
  await showViewfinder();
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;

  act(() => changeAppState('background'));

  expect(nativeCamera().isActive).toBe(false);
});
