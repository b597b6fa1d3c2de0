import type { Box, Item } from './schemas';
import { createSearchTextCache, getSpellings } from './searchText';

const getItemSearchText = createSearchTextCache<Item>(
  (item) => `${item.name}\n${item.note}\n${item.barcode ?? ''}`,
);
const getBoxSearchText = createSearchTextCache<Box>((box) => `${box.name}\n${box.location}`);

/** Returns the items whose name, note, barcode, box name or location hold every word of `query`. */
export function searchItems(
  items: readonly Item[],
  boxes: readonly Box[],
  query: string,
): readonly Item[] {
  const terms = query.split(/\s+/).filter((term) => term !== '');
  return terms.reduce((matches, term) => filterByTerm(matches, boxes, term), items);
}

function filterByTerm(items: readonly Item[], boxes: readonly Box[], term: string): Item[] {
  const spellings = getSpellings(term);
  const containsTerm = (searchText: string): boolean =>
    spellings.some((spelling) => searchText.includes(spelling));

  const matchingBoxIds = new Set<string | null>(
    boxes.filter((box) => containsTerm(getBoxSearchText(box))).map((box) => box.id),
  );
  return items.filter(
    (item) => matchingBoxIds.has(item.boxId) || containsTerm(getItemSearchText(item)),
  );
}
