import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { QrScannerProps } from '../platform/views';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

/** Mount it only after the camera permission has been granted. */
export function QrScanner({ isTorchOn, onScan, onError }: QrScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      mute
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
    />
  );
}
