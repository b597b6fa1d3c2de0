import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  locale: string;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export interface DateTimePicker {
  /** True if `Picker` opens its own dialog and calls `onChange` once, on confirmation. */
  hasOwnDialog: boolean;
  Picker: ComponentType<DateTimePickerProps>;
}

function AndroidPicker({ mode, value, onChange, onDismiss }: DateTimePickerProps): null {
  const openPicker = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_, selectedValue) => onChange(selectedValue),
      onDismiss,
    }),
  );
  useEffect(() => openPicker(), []);
  return null;
}

function IosPicker({ mode, value, locale, onChange }: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      mode={mode}
      display="spinner"
      value={value}
      locale={locale}
      onValueChange={(_, selectedValue) => onChange(selectedValue)}
    />
  );
}

export const deviceDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { hasOwnDialog: true, Picker: AndroidPicker }
    : { hasOwnDialog: false, Picker: IosPicker };
