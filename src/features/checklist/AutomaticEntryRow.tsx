import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/components/hooks/useFormatter';
import { openHousehold, openItemEditor } from '@/components/navigation';
import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { rateResource, type ResourceStatus } from '@/domain/checklist';
import type { ChecklistEntry } from '@/domain/schemas';
import { calculateShortfall, getResourceDays, type Resource, type Supply } from '@/domain/supply';
import { useMembers, useSetting } from '@/stores/selectors';
import type { ColorName } from '@/theme/palette';

import { EntryRowFrame } from './EntryRowFrame';

interface AutomaticEntryRowProps {
  entry: ChecklistEntry;
  resource: Resource;
  supply: Supply;
}

const STATUS_STYLES: Record<ResourceStatus, { icon: IconName; color: ColorName }> = {
  met: { icon: 'checkmark-circle', color: 'success' },
  partial: { icon: 'contrast', color: 'warning' },
  missing: { icon: 'remove-circle-outline', color: 'onSurfaceVariant' },
};

/** Rated from the supplies and not tickable. A press leads to what would improve the rating. */
export function AutomaticEntryRow({
  entry,
  resource,
  supply,
}: AutomaticEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDays } = useFormatter();
  const members = useMembers();
  const targetDays = useSetting('targetDays');
  const status = rateResource(supply, resource, targetDays);
  const { icon, color } = STATUS_STYLES[status];
  const label = t(`checklist.automatic.${resource}`, { days: formatDays(targetDays) });
  const statusLabel = t(`checklist.status.${status}`);

  function formatDetail(): string {
    if (members.length === 0) return t('checklist.noHousehold');
    if (status === 'met')
      return t('checklist.inSupplies', { days: formatDays(getResourceDays(supply, resource)) });
    const shortfall = calculateShortfall(supply, members, targetDays)[resource];
    return t('checklist.toGo', { amount: formatAmount(resource, shortfall) });
  }

  return (
    <EntryRowFrame entry={entry} label={label}>
      <ListRow
        aria-label={`${label}, ${formatDetail()}, ${statusLabel}`}
        title={label}
        titleColor={entry.hidden ? 'onSurfaceVariant' : 'onSurface'}
        subtitle={formatDetail()}
        leading={<Icon name={icon} color={color} size={26} />}
        badge={<Badge label={statusLabel} color={color} />}
        trailing={null}
        onPress={
          members.length === 0 ? openHousehold : () => openItemEditor({ category: resource })
        }
      />
    </EntryRowFrame>
  );
}
