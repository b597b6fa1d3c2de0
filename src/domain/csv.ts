import { unparse } from 'papaparse';

import { formatNumberInput } from './numberInput';
import type { Box, Category, Item, Language, Unit } from './schemas';

const CSV_COLUMNS = [
  'name',
  'category',
  'quantity',
  'size',
  'unit',
  'kcalPer100',
  'kcalPerPiece',
  'waterLitresPerUnit',
  'weightGrams',
  'bestBefore',
  'box',
  'location',
  'barcode',
  'note',
] as const;

type CsvColumn = (typeof CSV_COLUMNS)[number];

export interface CsvLabels {
  headers: Record<CsvColumn, string>;
  categories: Record<Category, string>;
  units: Record<Unit, string>;
}

const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export function buildItemsCsv(
  items: readonly Item[],
  boxes: readonly Box[],
  language: Language,
  labels: CsvLabels,
): string {
  const boxesById = new Map<string | null, Box>(boxes.map((box) => [box.id, box]));

  const rows = items.map((item) => {
    const box = boxesById.get(item.boxId);
    const cells: Record<CsvColumn, string | number | null> = {
      ...item,
      category: labels.categories[item.category],
      unit: labels.units[item.unit],
      box: box?.name ?? null,
      location: box?.location ?? null,
    };
    return CSV_COLUMNS.map((column) => {
      const cell = cells[column];
      return typeof cell === 'number' ? formatNumberInput(cell, language) : cell;
    });
  });

  const headerRow = CSV_COLUMNS.map((column) => labels.headers[column]);
  const csv = unparse([headerRow, ...rows], {
    delimiter: language === 'de' ? ';' : ',',
    newline: '\r\n',
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
