import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { minHeight, spacing } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/theme';
import type { TextVariant } from '@/theme/typography';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  badge?: ReactNode;
  icon?: IconName;
  iconColor?: ColorName;
  leading?: ReactNode;
  /** Replaces the chevron; null leaves the end of the row empty. */
  trailing?: ReactNode;
  isBusy?: boolean;
}

export function ListRow({
  title,
  titleVariant,
  titleColor,
  subtitle,
  value,
  badge,
  icon,
  iconColor = 'primary',
  leading,
  trailing = <Icon name="chevron-forward" size={18} />,
  isBusy = false,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      aria-busy={isBusy}
      {...touchableProps}
      style={styles.row}
    >
      {icon ? <Icon name={icon} color={iconColor} /> : leading}
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant={titleVariant} color={titleColor}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        </View>
        {value ? <AppText color="onSurfaceVariant">{value}</AppText> : null}
        {badge}
      </View>
      {isBusy ? <ActivityIndicator aria-hidden color={colors.primary} /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: minHeight.compactRow,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  text: { maxWidth: '100%' },
});
