import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/theme';
import { getScaledVariant, typography, type TextVariant } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  children: ReactNode;
}

export function AppText({
  variant = 'body',
  color = variant === 'secondary' || variant === 'overline' ? 'onSurfaceVariant' : 'onSurface',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        typography[textProps.allowFontScaling === false ? variant : getScaledVariant(variant)],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
