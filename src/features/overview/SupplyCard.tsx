import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openItemEditor } from '@/components/navigation';
import { ResourceTiles } from '@/components/supply/ResourceTiles';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import {
  calculateNeed,
  calculateShortfall,
  RESOURCES,
  type Resource,
  type Supply,
} from '@/domain/supply';
import { useMembers, useSetting } from '@/stores/selectors';
import { minHeight, radius, spacing } from '@/theme/metrics';
import { useTint } from '@/theme/theme';

import { DaysRing } from './DaysRing';

export function SupplyCard({ supply }: { supply: Supply }): ReactElement {
  const { t } = useTranslation();
  const members = useMembers();
  const targetDays = useSetting('targetDays');
  const shortfall = calculateShortfall(supply, members, targetDays);
  const missingDays = targetDays - (supply.daysOfSupply ?? 0);

  return (
    <Card style={styles.card}>
      <DaysRing days={supply.daysOfSupply} />
      <View style={styles.targetLine}>
        {missingDays > 0 ? (
          <AppText color="onSurfaceVariant" isCentered>
            {t('overview.shortOfTarget', { count: missingDays, targetDays })}
          </AppText>
        ) : (
          <>
            <Icon name="checkmark-circle" color="success" />
            <AppText variant="bodyStrong" color="success">
              {t('overview.targetReached')}
            </AppText>
          </>
        )}
      </View>
      <ResourceTiles supply={supply} need={calculateNeed(members, targetDays)} />
      {RESOURCES.filter((resource) => shortfall[resource] > 0).map((resource) => (
        <ShortfallLink
          key={resource}
          resource={resource}
          label={t(`overview.shortfall.${resource}`, {
            count: shortfall[resource],
            days: t('supply.days', { count: targetDays }),
          })}
        />
      ))}
    </Card>
  );
}

function ShortfallLink({ resource, label }: { resource: Resource; label: string }): ReactElement {
  const backgroundColor = useTint(resource);
  return (
    <Touchable
      aria-label={label}
      onPress={() => openItemEditor({ category: resource })}
      style={[styles.shortfall, { backgroundColor }]}
    >
      <Icon name="add-circle" color={resource} />
      <AppText variant="bodyStrong" color={resource} style={styles.shortfallLabel}>
        {label}
      </AppText>
      <Icon name="chevron-forward" color={resource} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xl },
  targetLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
  shortfall: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: minHeight.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  shortfallLabel: { flex: 1 },
});
