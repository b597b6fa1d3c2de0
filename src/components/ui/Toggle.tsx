import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { useAppTheme } from '@/theme/theme';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      hitSlop={12}
      color={colors.primary}
      thumbColor={colors.switchThumb}
      trackColor={{ false: colors.outline, true: colors.primary }}
    />
  );
}
