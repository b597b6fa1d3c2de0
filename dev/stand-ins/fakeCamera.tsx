import type { BarcodeCamera, CameraPreviewProps } from '@/services/barcodeCamera';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { createFakePermission, type FakePermission } from './fakePermission';
import { BARCODES } from './fakeProductLookup';

interface FakeCamera extends BarcodeCamera {
  permission: FakePermission;
}

/** A real camera reports a code on every frame while it is in view. */
const FRAMES_PER_SCAN = 30;

function FakePreview({ isTorchOn, onBarcode, onError }: CameraPreviewProps): ReactElement {
  function emitFrames(barcode: string): void {
    for (let frameIndex = 0; frameIndex < FRAMES_PER_SCAN; frameIndex += 1) onBarcode(barcode);
  }

  return (
    <>
      <View style={[StyleSheet.absoluteFill, isTorchOn ? styles.litImage : styles.image]} />
      <View style={styles.controls}>
        {Object.entries(BARCODES).map(([name, barcode]) => (
          <Pressable
            key={name}
            role="button"
            aria-label={`Scan ${name} barcode`}
            onPress={() => emitFrames(barcode)}
          >
            <Text style={styles.control}>{name}</Text>
          </Pressable>
        ))}
        <Pressable role="button" aria-label="Simulate camera error" onPress={onError}>
          <Text style={styles.control}>error</Text>
        </Pressable>
      </View>
    </>
  );
}

export function createFakeCamera(): FakeCamera {
  const permission = createFakePermission();
  const { getPermission, requestPermission } = permission;
  return { permission, getPermission, requestPermission, Preview: FakePreview };
}

const styles = StyleSheet.create({
  image: { backgroundColor: '#2B2820' },
  litImage: { backgroundColor: '#6B6450' },
  controls: {
    position: 'absolute',
    zIndex: 1,
    top: 72,
    left: 8,
    right: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 4,
  },
  control: {
    padding: 6,
    borderRadius: 6,
    backgroundColor: '#000000',
    color: '#FFFFFF',
    fontSize: 11,
  },
});
