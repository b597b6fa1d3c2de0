import { parseProductResponse, type Product } from '@/domain/product';

export interface ProductLookup {
  /** Resolves to null on every failure, including an abort through `signal`. */
  lookup(barcode: string, signal?: AbortSignal): Promise<Product | null>;
}

interface OpenFoodFactsOptions {
  baseUrl: string;
  userAgent: string;
  timeoutMs?: number;
}

const LOOKUP_TIMEOUT_MS = 8000;

export function formatUserAgent(version: string, contact: string): string {
  return contact === '' ? `Tideover/${version}` : `Tideover/${version} (${contact})`;
}

export function createOpenFoodFactsLookup({
  baseUrl,
  userAgent,
  timeoutMs = LOOKUP_TIMEOUT_MS,
}: OpenFoodFactsOptions): ProductLookup {
  async function fetchProduct(barcode: string, signal: AbortSignal): Promise<Product | null> {
    const path = `/api/v2/product/${encodeURIComponent(barcode)}.json`;
    const response = await fetch(`${baseUrl}${path}?fields=product_name,nutriments`, {
      headers: { 'User-Agent': userAgent },
      credentials: 'omit',
      signal,
    });
    return response.ok ? parseProductResponse(await response.json()) : null;
  }

  return {
    async lookup(barcode, signal) {
      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();
      const timer = setTimeout(abortRequest, timeoutMs);
      signal?.addEventListener('abort', abortRequest);
      try {
        // On Android, reading a stalled or cut body never settles, even after an abort.
        return await Promise.race([
          fetchProduct(barcode, controller.signal),
          waitForAbort(controller.signal),
        ]);
      } catch {
        // Offline, cut off or not JSON: each leads to manual entry.
        return null;
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}

function waitForAbort(signal: AbortSignal): Promise<null> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve(null)));
}
