import type { Item } from './schemas';

/** Accepts EAN-8, UPC-A, EAN-13 and GTIN-14 lengths. The decoders verify the check digit. */
export function isProductBarcode(text: string): boolean {
  return /^(\d{8}|\d{12,14})$/.test(text);
}

function stripLeadingZeros(barcode: string): string {
  return barcode.replace(/^0+/, '');
}

/** Ignores leading zeros, because one product scans as 12 or 13 digits depending on the platform. */
export function findItemByBarcode(items: readonly Item[], barcode: string): Item | undefined {
  const significantDigits = stripLeadingZeros(barcode);
  return items.find(
    (item) => item.barcode && stripLeadingZeros(item.barcode) === significantDigits,
  );
}
