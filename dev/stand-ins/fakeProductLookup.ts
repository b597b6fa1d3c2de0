import type { Product } from '@/domain/product';
import type { ProductLookup } from '@/services/productLookup';

export const BARCODES = {
  known: '4001234567890',
  water: '4001234567906',
  withoutKcal: '4001234567913',
  slow: '4001234567920',
  unknown: '4009876543210',
};

export const SLOW_LOOKUP_DELAY_MS = 5000;

const PRODUCTS: Record<string, Product> = {
  [BARCODES.known]: { name: 'Spaghetti', kcalPer100: 356 },
  [BARCODES.water]: { name: 'Mineral water', kcalPer100: 0 },
  [BARCODES.withoutKcal]: { name: 'Vegetable stew', kcalPer100: null },
  [BARCODES.slow]: { name: 'Red lentils', kcalPer100: 340 },
};

export interface FakeProductLookup extends ProductLookup {
  isOffline: boolean;
  requests: { barcode: string; signal: AbortSignal | undefined }[];
}

/** The slow barcode replies even after an abort, like a response that was already under way. */
export function createFakeProductLookup(): FakeProductLookup {
  const productLookup: FakeProductLookup = {
    isOffline: false,
    requests: [],
    async lookup(barcode, signal) {
      productLookup.requests.push({ barcode, signal });
      if (productLookup.isOffline) return null;
      if (barcode === BARCODES.slow)
        await new Promise((resolve) => setTimeout(resolve, SLOW_LOOKUP_DELAY_MS));
      return PRODUCTS[barcode] ?? null;
    },
  };
  return productLookup;
}
