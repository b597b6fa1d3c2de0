import type { Item, Language } from './schemas';
import { createSearchTextCache, getSpellings } from './searchText';
import stockFoodRecords from './stockFoods.json';

/** The fields that describe a product rather than one batch of it. */
export type ProductFields = Pick<
  Item,
  | 'name'
  | 'category'
  | 'size'
  | 'unit'
  | 'kcalPer100'
  | 'kcalPerPiece'
  | 'waterLitresPerUnit'
  | 'weightGrams'
>;

export interface Suggestion {
  source: 'own' | 'typical';
  product: ProductFields;
}

/** kcal come from the USDA National Nutrient Database; pack sizes are model-estimated. */
interface StockFood extends Pick<
  Item,
  'category' | 'size' | 'unit' | 'kcalPer100' | 'weightGrams'
> {
  names: Record<Language, string>;
  aliases: Record<Language, string>;
}

const STOCK_FOODS = stockFoodRecords as StockFood[];
const MAX_SUGGESTION_COUNT = 4;
const WORD_BOUNDARIES = [' ', '\n', '-'];

const getItemNameText = createSearchTextCache<Item>((item) => item.name);

/** Returns the user's own products, then built-in foods, in which each word of `query` starts a word. */
export function findSuggestions(
  query: string,
  items: readonly Item[],
  language: Language,
): Suggestion[] {
  const [foldedQuery = ''] = getSpellings(query);
  const prefixes = foldedQuery.split(/[\s,]+/).filter((word) => word !== '');
  if (prefixes.length === 0) return [];

  const suggestions = new Map<string, Suggestion>();
  const addSuggestion = (source: Suggestion['source'], product: ProductFields): void => {
    const key = `${product.name.toLowerCase()}|${product.size}|${product.unit}`;
    if (!suggestions.has(key)) suggestions.set(key, { source, product });
  };

  for (const item of items) {
    if (suggestions.size === MAX_SUGGESTION_COUNT) break;
    if (hasWordPrefixes(getItemNameText(item), prefixes)) addSuggestion('own', item);
  }
  for (const food of findStockFoods(prefixes, language)) {
    const name = food.names[language];
    addSuggestion('typical', { ...food, name, kcalPerPiece: null, waterLitresPerUnit: null });
  }
  return Array.from(suggestions.values()).slice(0, MAX_SUGGESTION_COUNT);
}

/** Foods whose displayed name starts with the first prefix precede matches on later words and aliases. */
function findStockFoods(prefixes: string[], language: Language): StockFood[] {
  const [firstPrefix = ''] = prefixes;
  const matches = STOCK_FOODS.filter(({ names, aliases }) =>
    getSpellings(`${names[language]} ${aliases[language]}`).some((text) =>
      hasWordPrefixes(text, prefixes),
    ),
  );
  const getRank = (food: StockFood): number => {
    if (getSpellings(food.names[language]).some((name) => name.startsWith(firstPrefix))) return 0;
    // "water" should offer drinking water before "Tuna in water".
    return food.category === 'water' ? 1 : 2;
  };
  return matches.sort((first, second) => getRank(first) - getRank(second));
}

function hasWordPrefixes(searchText: string, prefixes: string[]): boolean {
  return prefixes.every(
    (prefix) =>
      searchText.startsWith(prefix) ||
      WORD_BOUNDARIES.some((boundary) => searchText.includes(boundary + prefix)),
  );
}
