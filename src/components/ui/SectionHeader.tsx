import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface SectionHeaderProps {
  icon: IconName;
  color: ColorName;
  title: string;
  detail: string;
}

export function SectionHeader({ icon, color, title, detail }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <Icon name={icon} color={color} size={18} />
        <AppText variant="bodyStrong" role="heading">
          {title}
        </AppText>
      </View>
      <AppText variant="secondary">{detail}</AppText>
    </View>
  );
}

export function Overline({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="overline" role="heading" style={styles.overline}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  overline: { marginTop: spacing.sm, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
});
