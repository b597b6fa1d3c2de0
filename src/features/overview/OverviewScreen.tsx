import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/ScreenHeader';
import { openHousehold } from '@/components/navigation';
import { Chip } from '@/components/ui/Chip';
import { groupItemsByFlag } from '@/domain/itemFilter';
import { useHouseholdSupply, useItems, useMembers, useWarningWindow } from '@/stores/selectors';

import { ExpiringItems } from './ExpiringItems';
import { ForecastCard } from './ForecastCard';
import { ItemNotes } from './ItemNotes';
import { SetupCard, WaterTip } from './SetupCard';
import { StatusTiles } from './StatusTiles';
import { SupplyCard } from './SupplyCard';

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const items = useItems();
  const memberCount = useMembers().length;
  const supply = useHouseholdSupply();
  const warningWindow = useWarningWindow();
  const flaggedItems = useMemo(
    () => groupItemsByFlag(items, warningWindow),
    [items, warningWindow],
  );
  const hasItems = items.length > 0;
  const hasFigure = hasItems && memberCount > 0;

  const householdChip = memberCount > 0 && (
    <Chip
      icon="people"
      label={t('household.people', { count: memberCount })}
      onPress={openHousehold}
    />
  );
  return (
    <ScrollScreen isTab header={<TabHeader title={t('tabs.overview')} trailing={householdChip} />}>
      {hasFigure ? (
        <SupplyCard supply={supply} />
      ) : (
        <SetupCard hasItems={hasItems} hasMembers={memberCount > 0} />
      )}
      {hasItems ? (
        <StatusTiles supply={supply} expiringCount={flaggedItems.expiring.length} />
      ) : (
        <WaterTip />
      )}
      <ItemNotes
        expiredCount={flaggedItems.expired.length}
        missingKcalCount={flaggedItems.missingKcal.length}
      />
      <ExpiringItems items={flaggedItems.expiring} />
      {(supply.daysOfSupply ?? 0) > 0 && <ForecastCard />}
    </ScrollScreen>
  );
}
