import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { toPermissionStatus, type PermissionStatus } from './permission';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called for every frame in which a code is visible. */
  onBarcode: (barcode: string) => void;
  onError: () => void;
}

export interface BarcodeCamera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  Preview: ComponentType<CameraPreviewProps>;
}

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

function CameraPreview({ isTorchOn, onBarcode, onError }: CameraPreviewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onBarcode(data)}
      onMountError={onError}
    />
  );
}

export const deviceBarcodeCamera: BarcodeCamera = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionStatus),
  Preview: CameraPreview,
};
