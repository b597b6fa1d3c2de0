import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { minHeight, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Set for one choice among several; absent for a plain action. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({ label, onPress, isSelected, icon, trailingIcon }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      hitSlop={(minHeight.touchTarget - minHeight.chip) / 2}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={isSelected ? 'onPrimary' : 'primary'} />}
      <AppText variant="label" color={isSelected ? 'onPrimary' : 'onSurface'}>
        {label}
      </AppText>
      {trailingIcon && (
        <Icon name={trailingIcon} size={14} color={isSelected ? 'onPrimary' : 'onSurface'} />
      )}
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: minHeight.chip,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
