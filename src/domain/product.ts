import * as v from 'valibot';

import { LIMITS } from './schemas';

export interface Product {
  name: string;
  kcalPer100: number | null;
}

/** Pure fat has 900 kcal per 100 g, so a higher figure is a unit or entry error. */
export const MAX_PLAUSIBLE_KCAL_PER_100 = 900;

const responseSchema = v.object({
  status: v.literal(1),
  product: v.object({
    product_name: v.pipe(v.string(), v.trim(), v.nonEmpty()),
    nutriments: v.optional(v.unknown()),
  }),
});

const nutrimentsSchema = v.object({
  'energy-kcal_100g': v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_PLAUSIBLE_KCAL_PER_100)),
});

/** Reads a decoded Open Food Facts response. Returns null unless it holds a named product. */
export function parseProductResponse(body: unknown): Product | null {
  const result = v.safeParse(responseSchema, body);
  if (!result.success) return null;

  const { product_name: name, nutriments } = result.output.product;
  return {
    name: Array.from(name).slice(0, LIMITS.itemNameLength).join(''),
    kcalPer100: v.is(nutrimentsSchema, nutriments) ? nutriments['energy-kcal_100g'] : null,
  };
}
