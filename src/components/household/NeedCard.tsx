import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/hooks/useFormatter';
import { CATEGORY_ICONS } from '@/components/items/categoryIcons';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { calculateNeed } from '@/domain/supply';
import { useMembers } from '@/stores/selectors';
import { spacing } from '@/theme/metrics';

/** Shows what the household needs for `dayCount` days, or a hint while it has no members. */
export function NeedCard({ dayCount }: { dayCount: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const members = useMembers();
  const need = calculateNeed(members, dayCount);

  if (members.length === 0) {
    return (
      <Card>
        <AppText variant="secondary">{t('household.emptyHint')}</AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <AppText variant="secondary">{t('household.need', { count: dayCount })}</AppText>
      <View style={styles.amounts}>
        {(['water', 'food'] as const).map((resource) => (
          <View key={resource} style={styles.amount}>
            <Icon name={CATEGORY_ICONS[resource]} color={resource} />
            <AppText variant="figure">
              {formatNumber(need[resource])}{' '}
              <AppText color="onSurfaceVariant">{t(`household.needUnit.${resource}`)}</AppText>
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
});
