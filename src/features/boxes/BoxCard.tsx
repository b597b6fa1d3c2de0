import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/hooks/useFormatter';
import { CATEGORY_ICONS } from '@/components/items/categoryIcons';
import { Columns } from '@/components/layout/Columns';
import { openBox } from '@/components/navigation';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { BoxSummary } from '@/domain/boxSummary';
import type { Box } from '@/domain/schemas';
import {
  calculateProgress,
  getResourceDays,
  RESOURCES,
  type Resource,
  type Supply,
} from '@/domain/supply';
import { useSetting } from '@/stores/selectors';
import { spacing } from '@/theme/metrics';

import { BoxFigures } from './BoxFigures';

export interface BoxCardProps {
  /** Null for the unassigned items. */
  box: Box | null;
  summary: BoxSummary;
}

export function BoxCard({ box, summary }: BoxCardProps): ReactElement {
  const { t } = useTranslation();
  const subtitle = box ? box.location : t('boxes.needPlace', { count: summary.itemCount });
  return (
    <TouchableCard onPress={() => openBox(box?.id)}>
      <View style={styles.header}>
        <IconTile
          icon={box ? 'cube' : 'file-tray-outline'}
          color={box ? 'primary' : 'onSurfaceVariant'}
        />
        <View style={styles.headerContent}>
          <View style={styles.title}>
            <AppText variant="heading">{box?.name ?? t('boxes.unassigned')}</AppText>
            {subtitle !== '' && <AppText variant="secondary">{subtitle}</AppText>}
          </View>
          <ExpiryBadge summary={summary} />
        </View>
        <Icon name="chevron-forward" size={18} />
      </View>
      {box && <BoxFigures summary={summary} />}
      {box && (
        <Columns>
          {RESOURCES.map((resource) => (
            <ResourceBar key={resource} resource={resource} supply={summary.supply} />
          ))}
        </Columns>
      )}
    </TouchableCard>
  );
}

function ExpiryBadge({
  summary: { expiredCount, expiringCount },
}: Pick<BoxCardProps, 'summary'>): ReactElement | null {
  const { t } = useTranslation();
  if (expiredCount > 0)
    return <Badge color="error" label={t('boxes.expiredBadge', { number: expiredCount })} />;
  if (expiringCount > 0)
    return <Badge color="warning" label={t('boxes.expiringBadge', { number: expiringCount })} />;
  return null;
}

function ResourceBar({ resource, supply }: { resource: Resource; supply: Supply }): ReactElement {
  const { t } = useTranslation();
  const { formatDayFigure, formatDays } = useFormatter();
  const days = getResourceDays(supply, resource);
  const progress = calculateProgress(days, useSetting('targetDays'));
  return (
    <View
      role="group"
      aria-label={`${t(`category.${resource}`)}: ${formatDays(days)}`}
      style={styles.resource}
    >
      <Icon name={CATEGORY_ICONS[resource]} color={resource} size={15} />
      <View style={styles.bar}>
        <ProgressBar progress={progress} color={resource} />
      </View>
      <AppText variant="secondary">
        {days === null ? formatDayFigure(days) : t('boxes.shortDays', { days })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headerContent: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { maxWidth: '100%' },
  resource: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { flex: 1 },
});
