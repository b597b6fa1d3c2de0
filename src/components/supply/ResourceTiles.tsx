import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/components/hooks/useFormatter';
import { CATEGORY_ICONS } from '@/components/items/categoryIcons';
import { Columns } from '@/components/layout/Columns';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import {
  calculateProgress,
  getResourceDays,
  getResourceTotal,
  RESOURCES,
  type Resource,
  type ResourceAmounts,
  type Supply,
} from '@/domain/supply';
import { useSetting } from '@/stores/selectors';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useAppTheme, useIsTextEnlarged } from '@/theme/theme';

interface ResourceTilesProps {
  supply: Supply;
  /** If given, a tile below its need reads "46 of 60 l". */
  need?: ResourceAmounts;
}

export function ResourceTiles(props: ResourceTilesProps): ReactElement {
  return (
    <Columns>
      {RESOURCES.map((resource) => (
        <ResourceTile key={resource} resource={resource} {...props} />
      ))}
    </Columns>
  );
}

function ResourceTile({
  resource,
  supply,
  need,
}: ResourceTilesProps & { resource: Resource }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isTextEnlarged = useIsTextEnlarged();
  const { formatAmount, formatDays, formatDayFigure, formatTotal } = useFormatter();
  const targetDays = useSetting('targetDays');

  const days = getResourceDays(supply, resource);
  const total = getResourceTotal(supply, resource);
  const isLimiting = supply.limitingResource === resource;
  const amountLabel =
    need && total < need[resource]
      ? t('supply.partOfNeed', {
          total: formatTotal(resource, total),
          need: formatAmount(resource, need[resource]),
        })
      : formatAmount(resource, total);
  const spokenParts = [
    `${t(`category.${resource}`)}: ${formatDays(days)}`,
    isLimiting && t('supply.runsOutFirst'),
    amountLabel,
  ];

  return (
    <View
      accessible
      role="group"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      style={[styles.tile, isLimiting && { borderColor: colors[resource] }]}
    >
      {isLimiting && (
        <View
          style={[
            styles.flag,
            !isTextEnlarged && styles.floatingFlag,
            { backgroundColor: colors[resource] },
          ]}
        >
          <AppText variant="chip" color="onPrimary">
            {t('supply.runsOutFirst')}
          </AppText>
        </View>
      )}
      <View style={styles.titleLine}>
        <Icon name={CATEGORY_ICONS[resource]} color={resource} size={16} />
        <AppText variant="secondaryStrong" color={resource}>
          {t(`category.${resource}`)}
        </AppText>
      </View>
      <AppText variant="figure">
        {formatDayFigure(days)}{' '}
        <AppText color="onSurfaceVariant">{t('supply.dayUnit', { count: days ?? 0 })}</AppText>
      </AppText>
      <ProgressBar progress={calculateProgress(days, targetDays)} color={resource} />
      <AppText variant="secondary">{amountLabel}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    gap: 6,
    padding: spacing.md,
    paddingTop: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  flag: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  floatingFlag: { position: 'absolute', top: -12, right: spacing.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
