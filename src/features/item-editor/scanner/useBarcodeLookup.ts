import { useEffect, useRef, useState } from 'react';

import { isProductBarcode } from '@/domain/barcode';
import type { ScanResult } from '@/domain/itemFormChanges';
import { useServices } from '@/stores/AppProvider';

interface BarcodeLookup {
  /** The last accepted code. It outlives a cancelled lookup, so that manual entry keeps it. */
  barcode: string | null;
  isLookingUp: boolean;
  handleBarcode(barcode: string): void;
  cancelLookup(): void;
}

/** After a cancellation the code is usually still in view and would start a lookup at once. */
const RESCAN_DELAY_MS = 2000;

/** Runs one lookup per scan. Unmounting aborts it, and an aborted lookup reports nothing. */
export function useBarcodeLookup(onResult: (result: ScanResult) => void): BarcodeLookup {
  const { productLookup, haptics } = useServices();
  // A ref, because the camera reports a code on every frame, faster than state updates.
  const controllerRef = useRef<AbortController | null>(null);
  const [barcode, setBarcode] = useState<string | null>(null);
  const [isLookingUp, setIsLookingUp] = useState(false);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function lookUpBarcode(scannedBarcode: string): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    haptics.playSuccess();
    setBarcode(scannedBarcode);
    setIsLookingUp(true);
    const product = await productLookup.lookup(scannedBarcode, controller.signal);
    if (!controller.signal.aborted) onResult({ barcode: scannedBarcode, product });
  }

  return {
    barcode,
    isLookingUp,

    handleBarcode(scannedBarcode) {
      if (controllerRef.current === null && isProductBarcode(scannedBarcode)) {
        void lookUpBarcode(scannedBarcode);
      }
    },

    cancelLookup() {
      controllerRef.current?.abort();
      setIsLookingUp(false);
      setTimeout(() => {
        controllerRef.current = null;
      }, RESCAN_DELAY_MS);
    },
  };
}
