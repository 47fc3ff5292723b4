import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BarcodeSymbology } from '@/domain/barcode';

import type { BarcodeCamera, BarcodeViewProps } from '../camera';

const SYMBOLOGIES: BarcodeSymbology[] = ['upc_a', 'upc_e', 'ean8', 'ean13'];

function DeviceBarcodeView({ isTorchOn, onScan, onError }: BarcodeViewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: SYMBOLOGIES }}
      onBarcodeScanned={({ data, type }) =>
        onScan(
          data,
          SYMBOLOGIES.find((symbology) => symbology === type),
        )
      }
      onMountError={onError}
    />
  );
}

export const deviceCamera: BarcodeCamera = {
  async requestAccess() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  hasAccess: async () => (await Camera.getCameraPermissionsAsync()).granted,
  View: DeviceBarcodeView,
};
