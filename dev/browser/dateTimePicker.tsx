import {
  formatIsoDate,
  formatTimeOfDay,
  parseIsoDate,
  parseTimeOfDay,
} from '@/domain/calendarDate';
import type { DateTimePicker, DateTimePickerProps } from '@/services/dateTimePicker';
import type { ReactElement } from 'react';

function BrowserPicker({ mode, value, onChange }: DateTimePickerProps): ReactElement {
  const formatValue = mode === 'date' ? formatIsoDate : formatTimeOfDay;
  const parseValue = mode === 'date' ? parseIsoDate : parseTimeOfDay;
  return (
    <input
      type={mode}
      aria-label={mode}
      defaultValue={formatValue(value)}
      onChange={({ target }) => target.value && onChange(parseValue(target.value))}
      style={{ padding: 12, fontSize: 18 }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = { hasOwnDialog: false, Picker: BrowserPicker };
