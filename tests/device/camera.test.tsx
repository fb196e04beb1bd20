import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { createNativeCamera } from '@/device/native/camera';

const mockTakePicture = jest.fn(async () => ({ uri: 'photo.jpg', width: 3024, height: 4032 }));

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
      return <View {...props} />;
    },
  };
});

const { Viewfinder } = createNativeCamera();
const getCameraView = () => screen.getByLabelText('Camera view for the front of the check');

test('the viewfinder turns the torch on', async () => {
  await render(<Viewfinder ref={createRef()} side="front" isTorchOn />);

  expect(getCameraView()).toHaveProp('enableTorch', true);
});

test('the viewfinder leaves autofocus continuous', async () => {
  await render(<Viewfinder ref={createRef()} side="front" />);

  expect(getCameraView()).not.toHaveProp('autofocus');
});

test('a photo is taken without the options that skip rotation', async () => {
  const ref = createRef();
  await render(<Viewfinder ref={ref} side="front" />);

  await ref.current.takePhoto();

  expect(mockTakePicture).toHaveBeenCalledWith({ quality: 0.95, shutterSound: false });
});
