import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { minHeight, radius, spacing } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import type { TextVariant } from '@/theme/typography';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  variant?: TextVariant;
  color?: ColorName;
  accessibilityLabel?: string;
}

/** A compact inline action with a full-size touch target. */
export function TextLink({
  label,
  onPress,
  variant = 'bodyStrong',
  color = 'primary',
  accessibilityLabel = label,
}: TextLinkProps): ReactElement {
  return (
    <Touchable onPress={onPress} aria-label={accessibilityLabel} style={styles.link}>
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: minHeight.touchTarget,
    minHeight: minHeight.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
});
