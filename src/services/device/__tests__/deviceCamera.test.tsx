import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { deviceCamera } from '../deviceCamera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('reports a permission with granted: %s as %s', async (granted, expected) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);
  await expect(deviceCamera.requestAccess()).resolves.toBe(expected);
});

test.each([
  ['upc_e', 'upc_e'],
  ['org.gs1.UPC-E', undefined],
])('passes on a scan of type %s with the symbology %s', (type, expected) => {
  const onScan = jest.fn();
  render(<deviceCamera.View isTorchOn={false} onScan={onScan} onError={jest.fn()} />);
  fireEvent(screen.root, 'barcodeScanned', { data: '04252614', type });
  expect(onScan).toHaveBeenCalledWith('04252614', expected);
});
