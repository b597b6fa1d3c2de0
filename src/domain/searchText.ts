const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const DIAERESIS_PATTERN = /([aou])\u0308/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Returns the lowercase, accent-free spellings of `text`: "Müsli" gives "musli" and "muesli". */
export function getSpellings(text: string): string[] {
  const lowercase = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowercase)) return [lowercase];

  const decomposed = lowercase.replaceAll('ß', 'ss').normalize('NFD');
  return [decomposed, decomposed.replace(DIAERESIS_PATTERN, '$1e')].map((spelling) =>
    spelling.replace(COMBINING_MARK_PATTERN, ''),
  );
}

/** Returns a getter for a record's searchable text. Records are immutable, so each is folded once. */
export function createSearchTextCache<Entity extends object>(
  getText: (entity: Entity) => string,
): (entity: Entity) => string {
  const cache = new WeakMap<Entity, string>();
  return (entity) => {
    let searchText = cache.get(entity);
    if (searchText === undefined) {
      searchText = getSpellings(getText(entity)).join('\n');
      cache.set(entity, searchText);
    }
    return searchText;
  };
}
