import {act, render} from '@testing-library/react-native';
import {createRef} from 'react';
import {Camera, type CameraViewProps} from 'react-native-vision-camera';

import {CameraView} from '../../../../App/Services/Native/CameraView';
import type {CameraHandle} from '../../../../App/Services/Views';

const mockBackCamera = {hasTorch: true};

jest.mock('react-native-file-access', () => jest.requireActual<object>('./Fakes/FakeFileAccess'));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useCameraDevice: () => mockBackCamera,
  usePhotoOutput: () => ({capturePhotoToFile: () => Promise.resolve({filePath: '/tmp/photo.jpg'})}),
}));

function getCameraProps(): CameraViewProps | undefined {
  return jest.mocked(Camera).mock.lastCall?.[0];
}

function renderCameraWithTorchOn() {
  const ref = createRef<CameraHandle>();
  render(<CameraView ref={ref} isActive isTorchOn onError={jest.fn()} />);
  return ref;
}

it('returns the photo as a file URI', async () => {
  const ref = renderCameraWithTorchOn();

  expect(await ref.current?.takePhoto()).toBe('file:///tmp/photo.jpg');
});

it('sets no torch mode before the session has started', () => {
  mockBackCamera.hasTorch = true;

  renderCameraWithTorchOn();

  expect(getCameraProps()).toHaveProperty('torchMode', undefined);
});

it.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %s, sets the torch mode of a started session to %s', (hasTorch, torchMode) => {
  mockBackCamera.hasTorch = hasTorch;
  renderCameraWithTorchOn();

  act(() => getCameraProps()?.onStarted?.());

  expect(getCameraProps()).toHaveProperty('torchMode', torchMode);
});
