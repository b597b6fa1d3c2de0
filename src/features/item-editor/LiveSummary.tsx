import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/hooks/useFormatter';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { removeById } from '@/domain/records';
import {
  calculateItemKcal,
  calculateItemLitres,
  calculateSupply,
  getResourceDays,
  RESOURCES,
  type Stock,
} from '@/domain/supply';
import { useHouseholdSupply, useItems, useMembers, useToday } from '@/stores/selectors';
import { spacing } from '@/theme/metrics';

interface LiveSummaryProps {
  itemId: string;
  stock: Stock;
}

/** The draft's total, and how saving it would change the household's days. */
export function LiveSummary({ itemId, stock }: LiveSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount, formatDayFigure, formatDays } = useFormatter();
  const items = useItems();
  const members = useMembers();
  const today = useToday();
  const otherItems = useMemo(() => removeById(items, itemId), [items, itemId]);
  const supplyBefore = useHouseholdSupply();
  const supplyAfter = calculateSupply([...otherItems, stock], members, today);

  const amounts = { food: calculateItemKcal(stock), water: calculateItemLitres(stock) };
  const totals = RESOURCES.filter((resource) => amounts[resource] > 0).map((resource) =>
    formatAmount(resource, amounts[resource]),
  );
  const changedResources = RESOURCES.filter(
    (resource) =>
      getResourceDays(supplyBefore, resource) !== getResourceDays(supplyAfter, resource),
  );
  if (totals.length === 0 && changedResources.length === 0) return null;

  return (
    <View style={styles.summary}>
      <AppText variant="bodyStrong" style={styles.total}>
        {totals.length > 0 && t('editor.total', { amount: totals.join(' · ') })}
      </AppText>
      {changedResources.map((resource) => (
        <Badge
          key={resource}
          color={resource}
          label={t('editor.effect', {
            resource: t(`category.${resource}`),
            before: formatDayFigure(getResourceDays(supplyBefore, resource)),
            after: formatDays(getResourceDays(supplyAfter, resource)),
          })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  total: { flexGrow: 1 },
});
