import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control carries the accessibility label. */
export function Icon({ name, size = 20, color = 'onSurfaceVariant' }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
