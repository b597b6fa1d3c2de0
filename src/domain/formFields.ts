import * as v from 'valibot';

import { parseNumberInput } from './numberInput';
import type { Language } from './schemas';

/** Wraps a data model schema so that it accepts typed text with surrounding whitespace. */
export function createTrimmedField(schema: v.GenericSchema<string>): v.GenericSchema<string> {
  return v.pipe(v.string(), v.trim(), schema);
}

/** Wraps a data model schema so that it accepts a typed number. Blank text is null. */
export function createNumberField<Output extends number | null>(
  schema: v.GenericSchema<Output>,
  language: Language,
): v.GenericSchema<string, Output> {
  return v.pipe(
    v.string(),
    // NaN fails every number schema, so unreadable text is an error in optional fields too.
    v.transform(
      (text) => (text.trim() === '' ? null : (parseNumberInput(text, language) ?? NaN)) as Output,
    ),
    schema,
  );
}
