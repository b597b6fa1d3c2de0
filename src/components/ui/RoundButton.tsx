import type { ReactElement } from 'react';

import { minHeight, radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isActive?: boolean;
}

export const ROUND_BUTTON_SIZE = 40;

export function RoundButton({
  icon,
  label,
  onPress,
  isActive = false,
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      aria-label={label}
      hitSlop={(minHeight.touchTarget - ROUND_BUTTON_SIZE) / 2}
      style={[styles.button, isActive && styles.active]}
    >
      <Icon name={icon} color={isActive ? 'onPrimary' : 'onSurface'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: ROUND_BUTTON_SIZE,
    height: ROUND_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
  active: { backgroundColor: colors.primary },
}));
