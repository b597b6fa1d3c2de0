import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFailureReporter } from '@/components/hooks/useFailureReporter';
import { useFormatter } from '@/components/hooks/useFormatter';
import { openItemEditor } from '@/components/navigation';
import { AppText } from '@/components/ui/AppText';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { getExpiryStatus, type ExpiryStatus, type WarningWindow } from '@/domain/expiry';
import type { Item } from '@/domain/schemas';
import { isMissingKcal } from '@/domain/supply';
import { minHeight, radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useIsTextEnlarged } from '@/theme/theme';

import { useItemActions } from './useItemActions';

export interface ItemRowProps {
  item: Item;
  warningWindow: WarningWindow;
  boxLabel?: string;
  /** Replaces the formatted best-before date. */
  dateLabel?: string;
  isDisabled?: boolean;
}

const BADGE_STYLES: Record<ExpiryStatus, Omit<BadgeProps, 'label'>> = {
  expired: { color: 'error', icon: 'alert-circle' },
  expiring: { color: 'warning', icon: 'time' },
  fresh: { color: 'onSurfaceVariant' },
  undated: { color: 'onSurfaceVariant' },
  usedUp: { color: 'onSurfaceVariant' },
};

export function ItemRow({
  item,
  warningWindow,
  boxLabel,
  dateLabel,
  isDisabled,
}: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsTextEnlarged();
  const { formatDate, formatPacks } = useFormatter();
  const { consumeOne, deleteItem } = useItemActions();
  const reportFailure = useFailureReporter();

  const tapYRef = useRef(0);

  const status = getExpiryStatus(item, warningWindow);
  const isUsedUp = status === 'usedUp';
  const formattedDate = dateLabel ?? (item.bestBefore && formatDate(item.bestBefore));
  const badgeLabel = isUsedUp ? t('item.usedUp') : formattedDate;
  const detail = [formatPacks(item), boxLabel].filter(Boolean).join(' · ');
  const spokenParts = [
    item.name,
    badgeLabel,
    detail,
    (status === 'expired' || status === 'expiring') && t(`item.${status}`),
    isMissingKcal(item) && t('item.missingKcal'),
  ];

  return (
    <View style={[styles.row, !isStacked && styles.horizontal]}>
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => reportFailure(deleteItem(item))}
        disabled={isDisabled}
        onPress={() => openItemEditor({ itemId: item.id })}
        style={[styles.summary, !isStacked && styles.flexible]}
      >
        <View style={styles.nameLine}>
          <AppText variant="bodyStrong" color={isUsedUp ? 'onSurfaceVariant' : 'onSurface'}>
            {item.name}
          </AppText>
          {isMissingKcal(item) && <Icon name="warning" color="warning" size={15} />}
        </View>
        <View style={styles.detailLine}>
          {badgeLabel ? <Badge label={badgeLabel} {...BADGE_STYLES[status]} /> : null}
          <AppText variant="secondary">{detail}</AppText>
        </View>
      </Touchable>
      {!isUsedUp && (
        <Touchable
          aria-label={t('item.useOneOf', { name: item.name })}
          hitSlop={(minHeight.touchTarget - minHeight.chip) / 2}
          disabled={isDisabled}
          onPressIn={({ nativeEvent }) => (tapYRef.current = nativeEvent.pageY)}
          onPress={() => reportFailure(consumeOne(item, tapYRef.current))}
          style={[styles.consumeButton, isStacked && styles.stackedButton]}
        >
          <AppText variant="secondaryStrong" color="primary">
            {t('item.useOne')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  summary: {
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: minHeight.row,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: 10,
  },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  detailLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  consumeButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: minHeight.touchTarget,
    minHeight: minHeight.chip,
    marginRight: spacing.md,
    paddingHorizontal: 11,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
  stackedButton: { marginLeft: spacing.md, marginBottom: spacing.md, paddingVertical: spacing.xs },
}));
