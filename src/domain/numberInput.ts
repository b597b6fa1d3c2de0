import type { Language } from './schemas';

type Separator = '.' | ',';

const DECIMAL_SEPARATOR: Record<Language, Separator> = { en: '.', de: ',' };

/** Matches digits with optional thousands groups and an optional fraction, per decimal separator. */
const NUMBER_PATTERNS: Record<Separator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

/**
 * Parses a non-negative number with a decimal comma or point. Text that is valid under both
 * conventions, such as `1.000`, follows `language`.
 */
export function parseNumberInput(text: string, language: Language): number | null {
  const trimmed = text.trim();
  if (!/\d/.test(trimmed)) return null;

  const separator = DECIMAL_SEPARATOR[language];
  const otherSeparator = separator === '.' ? ',' : '.';
  const match =
    NUMBER_PATTERNS[separator].exec(trimmed) ?? NUMBER_PATTERNS[otherSeparator].exec(trimmed);
  if (!match) return null;

  const [, integerPart = '', fractionPart = ''] = match;
  return Number(`${integerPart.replace(/[.,]/g, '')}.${fractionPart}`);
}

/** Formats `value` without grouping or rounding, so that `parseNumberInput` returns it unchanged. */
export function formatNumberInput(value: number | null, language: Language): string {
  return value === null ? '' : String(value).replace('.', DECIMAL_SEPARATOR[language]);
}
