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

const getItemNameText = createSearchTextCache<Item>((item) => item.name);

/** Returns the user's own products, then built-in foods, in which `query` starts a word. */
export function findSuggestions(
  query: string,
  items: readonly Item[],
  language: Language,
): Suggestion[] {
  const [prefix = ''] = getSpellings(query.trim());
  if (prefix === '') return [];

  const suggestions = new Map<string, Suggestion>();
  const addSuggestion = (source: Suggestion['source'], product: ProductFields): void => {
    const key = `${product.name.toLowerCase()}|${product.size}|${product.unit}`;
    if (!suggestions.has(key)) suggestions.set(key, { source, product });
  };

  for (const item of items) {
    if (suggestions.size === MAX_SUGGESTION_COUNT) break;
    if (hasWordPrefix(getItemNameText(item), prefix)) addSuggestion('own', item);
  }
  for (const food of findStockFoods(prefix, language)) {
    const name = food.names[language];
    addSuggestion('typical', { ...food, name, kcalPerPiece: null, waterLitresPerUnit: null });
  }
  return Array.from(suggestions.values()).slice(0, MAX_SUGGESTION_COUNT);
}

/** Foods whose displayed name starts with `prefix` precede matches on later words and aliases. */
function findStockFoods(prefix: string, language: Language): StockFood[] {
  const matches = STOCK_FOODS.filter(({ names, aliases }) =>
    getSpellings(`${names[language]} ${aliases[language]}`).some((text) =>
      hasWordPrefix(text, prefix),
    ),
  );
  const getRank = (food: StockFood): number => {
    if (getSpellings(food.names[language]).some((name) => name.startsWith(prefix))) return 0;
    // "water" should offer drinking water before "Tuna in water".
    return food.category === 'water' ? 1 : 2;
  };
  return matches.sort((first, second) => getRank(first) - getRank(second));
}

function hasWordPrefix(searchText: string, prefix: string): boolean {
  if (!searchText.includes(prefix)) return false;
  return (
    searchText.startsWith(prefix) ||
    [' ', '\n', '-'].some((boundary) => searchText.includes(boundary + prefix))
  );
}
